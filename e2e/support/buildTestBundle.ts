import {buildBundle, TEST_BUNDLE_DIRECTORY} from './previewServer';

void buildBundle(TEST_BUNDLE_DIRECTORY);
