import { empty } from '../../src/lib/contract/common';
import {
  configuration,
  endpoint,
  endpointAddress,
  endpointInput,
} from '../../src/lib/contract/configuration';
import { configurationChanges } from '../../src/lib/contract/configuration-input';
import type { Context } from '../context';
import type { Api } from '../http/routes';
import { insurerOnly, keyIdOf, needs } from './access';
import { configureInsurer, readConfiguration } from './configuration';
import { readEndpoint, removeEndpoint, setEndpoint } from './webhook-endpoint';

export function settingsRoutes(api: Api, ctx: Context): void {
  api.get(
    '/insurer/config',
    {
      config: insurerOnly,
      schema: { summary: 'The insurer’s configuration', response: { 200: configuration } },
    },
    () => readConfiguration(ctx.db),
  );

  api.patch(
    '/insurer/config',
    {
      config: needs('administer'),
      schema: {
        summary: 'Change settings or publish terms',
        body: configurationChanges,
        response: { 200: configuration },
      },
    },
    (request) => configureInsurer(ctx, request.body, keyIdOf(request)),
  );

  api.get(
    '/insurer/webhook',
    {
      config: insurerOnly,
      schema: {
        summary: 'Where webhooks are sent',
        response: { 200: endpointAddress },
      },
    },
    async () => ({ url: (await readEndpoint(ctx))?.url ?? null }),
  );

  api.put(
    '/insurer/webhook',
    {
      config: needs('administer'),
      schema: {
        summary: 'Set the webhook endpoint. Only this reply shows its secret',
        body: endpointInput,
        response: { 200: endpoint },
      },
    },
    (request) => setEndpoint(ctx, request.body, keyIdOf(request)),
  );

  api.delete(
    '/insurer/webhook',
    {
      config: needs('administer'),
      schema: { summary: 'Stop sending webhooks', response: { 200: empty } },
    },
    async (request) => {
      await removeEndpoint(ctx, keyIdOf(request));
      return {};
    },
  );
}
