import './loadByteDecoders';

import fc from 'fast-check';

fc.configureGlobal({ seed: 282 });
