import { registerRootComponent } from 'expo';

import { createNativeAdapters } from '~/adapters';
import { registerPushTasks } from '~/services/notifications/pushReceiver';

import App from './App';

const adapters = createNativeAdapters();

registerPushTasks(adapters);
registerRootComponent(() => <App adapters={adapters} />);
