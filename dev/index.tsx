import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import { createApi } from '@/api/createApi';
import { App } from '@/App';

import { applyBrowserWorkarounds } from './preview/browserWorkarounds';
import { createPreviewAdapters } from './preview/previewAdapters';
import { readPreviewOptions } from './preview/previewOptions';
import { seedPreview } from './preview/seedPreview';

applyBrowserWorkarounds();
const options = readPreviewOptions();
const adapters = createPreviewAdapters(options);
// An empty `?api=` previews a build without a server.
const api = createApi({ baseUrl: options.apiUrl || null });
const seeding = seedPreview({ adapters, api }, options);

function SeededApp() {
  use(seeding);
  return <App adapters={adapters} api={api} />;
}

registerRootComponent(() => (
  <Suspense>
    <SeededApp />
  </Suspense>
));
