import path from 'node:path';
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';
import nunjucks from 'nunjucks';
import { BACKEND_DIRECTORY } from '../../src/config/paths.ts';
import { formatPrice } from '../../src/utils/money.ts';
import { createAccountRouter } from './accountRouter.ts';
import { AccountStore } from './AccountStore.ts';
import type { BackendSettings } from './backendClient.ts';
import { createCheckoutRouter } from './checkoutRouter.ts';

const PACKAGES_DIRECTORY = path.join(BACKEND_DIRECTORY, 'node_modules');
const TEMPLATE_DIRECTORIES = [
  path.join(import.meta.dirname, 'views'),
  path.join(PACKAGES_DIRECTORY, 'lucide-static/icons'),
];
const STATIC_DIRECTORIES = [
  path.join(import.meta.dirname, 'public'),
  // Supplies the logo and the colour tokens.
  path.join(BACKEND_DIRECTORY, 'src/admin/assets'),
  path.join(PACKAGES_DIRECTORY, '@fontsource/fraunces/files'),
  path.join(PACKAGES_DIRECTORY, '@fontsource-variable/inter/files'),
];

const renderNotFound: RequestHandler = (_request, response) => {
  response.status(404).render('message', {
    icon: 'search',
    title: 'Page not found',
    message: 'There’s nothing at this address.',
  });
};

const renderError: ErrorRequestHandler = (error, _request, response, _next) => {
  console.error('Fake website request failed:', error);
  response.status(500).render('message', {
    icon: 'triangle-alert',
    title: 'Something went wrong',
    message: 'Please go back and try again.',
  });
};

/** A shop website that takes no money. It reaches the backend only over HTTP, as a real one does. */
export function createFakeWebsite(backend: BackendSettings, dataDirectory: string): Express {
  const accountStore = new AccountStore(path.join(dataDirectory, 'website-accounts.json'));
  const app = express();
  app.set('view engine', 'njk');
  nunjucks
    .configure(TEMPLATE_DIRECTORIES, { autoescape: true, express: app })
    .addFilter('price', formatPrice);

  app.use('/assets', ...STATIC_DIRECTORIES.map((directory) => express.static(directory)));
  app.use(express.urlencoded());
  app.get('/', (_request, response) => response.render('home'));
  for (const view of ['contact', 'returns', 'privacy']) {
    app.get(`/${view}`, (_request, response) => response.render(view));
  }
  app.use(createAccountRouter({ backend, accountStore }), createCheckoutRouter(backend));
  app.use(renderNotFound, renderError);
  return app;
}
