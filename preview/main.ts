import '../src/theme/configureTheme';
import 'inter-ui/inter-variable.css';
import {createApp} from '../src/createApp';
import {createPreviewServices} from './services/createPreviewServices';
import {defineColorVariables} from './colorVariables';
import {emulateFontScale} from './fontScale';

defineColorVariables();
emulateFontScale();
const container = document.body.appendChild(document.createElement('div'));
container.id = 'root';
createApp(createPreviewServices(container));
