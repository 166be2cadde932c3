// Jest cannot parse CSS, so jest.config.js maps stylesheet imports to this module.
export {};
