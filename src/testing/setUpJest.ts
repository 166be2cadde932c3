import './loadByteDecoders';

import fc from 'fast-check';

fc.configureGlobal({ seed: 282 });

// React captures a stack for each element in development, so Jest's limit of 100 frames slows rendering.
Error.stackTraceLimit = 15;
