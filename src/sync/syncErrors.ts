export class AccountChangedError extends Error {
  constructor(readonly accountId: string) {
    super('accountId differs from the account_id in sync_state');
    this.name = 'AccountChangedError';
  }
}

export class SyncInterruptedError extends Error {
  constructor() {
    super('shouldInterrupt returned true');
    this.name = 'SyncInterruptedError';
  }
}
