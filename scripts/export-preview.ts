import { PREVIEW_DIRECTORY } from './preview-server';
import { runExpo } from './run-expo';
import { runScript } from './run-script';

runScript(() => runExpo(['export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY, 'dev']));
