import { registerRootComponent } from 'expo';

import { createNativeAdapters } from '~/adapters';

import App from './App';

const adapters = createNativeAdapters();

registerRootComponent(() => <App adapters={adapters} />);
