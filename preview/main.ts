import '../src/theme/configureTheme';
import {createApp} from '../src/createApp';
import {createPreviewServices} from './services/createPreviewServices';
import {defineColorVariables} from './colorVariables';

defineColorVariables();
const container = document.body.appendChild(document.createElement('div'));
container.id = 'root';
createApp(createPreviewServices(container));
