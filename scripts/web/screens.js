// Routes name their screens in the same way on every platform. For those that a browser fetches on
// demand, this writes a stand-in, which metro.config.js gives the route instead.
import path from 'node:path';
import { MOBILE } from '../commands.js';
import { write } from './files.js';
import { sourcesIn } from './sources.js';

const SCREENS = path.join(MOBILE, 'src/screens');
/** What the parts in mobile/src/screens/on-demand.jsx hold. */
const ON_DEMAND = /^(admin\/.+|dashboard\/trend)-screen(?=\.jsx$)/;

export function writeScreenStandIns(folder) {
  for (const file of sourcesIn(SCREENS)) {
    const [name] = path.relative(SCREENS, file).replaceAll(path.sep, '/').match(ON_DEMAND) ?? [];
    if (!name) continue;
    write(
      path.join(folder, 'screens', `${name}.js`),
      `import { onDemand } from '@/screens/on-demand';\n\nexport default onDemand('${name}');\n`,
    );
  }
}
