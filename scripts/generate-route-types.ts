import { runExpo } from './run-expo';
import { runScript } from './run-script';

// Writes .expo/types/router.d.ts, which gives `Href` the app's routes.
runScript(() => runExpo(['customize', 'tsconfig.json']));
