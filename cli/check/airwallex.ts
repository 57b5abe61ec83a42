import { createAirwallexProcessor } from '../../server/adapters/airwallex/processor';
import { isProcessorError } from '../../server/settlement/processor';
import type { Config } from '../../server/config';
import { Fault, faultWith } from './fault';

export async function checkAirwallex({ airwallex }: Config): Promise<string> {
  const denied = await createAirwallexProcessor(airwallex)
    .deniedEndpoints()
    .catch(
      faultWith((error) =>
        isProcessorError(error, 'rejected')
          ? 'Check that AIRWALLEX_CLIENT_ID and AIRWALLEX_API_KEY belong to AIRWALLEX_ENVIRONMENT, and that the key may be used from this host’s address.'
          : `Check that this host may connect to ${airwallex.url}, and that Airwallex is up.`,
      ),
    );
  if (denied.length > 0) {
    throw new Fault(
      `The key may not call ${denied.join(', ')}`,
      'At Airwallex, let the key read and write customers, payment consents, payment methods, payment intents and refunds, and read payment disputes. Also check that it may be used from this host’s address.',
    );
  }
  return 'The key signs in, and may call every endpoint that the server uses. No money moved.';
}
