import { z } from 'zod';

// By default, zod compiles an object schema on its third parse. On Hermes, that costs more than it
// saves in hundreds of parses, so only the schemas of bulk data are compiled, with `z.compile`.
// A schema reads this option when it is created, so the entry imports this module first.
z.config({ jitless: true });
