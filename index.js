import './src/theme/configureTheme';
import {createApp} from './src/createApp';
import {createNativeServices} from './src/native/createNativeServices';

createApp(createNativeServices());
