import { createAirwallexProcessor } from '../../server/adapters/airwallex/processor';
import { isProcessorError } from '../../server/settlement/processor';
import type { Config } from '../../server/config';
import { faultWith } from './fault';

export async function checkAirwallex({ airwallex }: Config): Promise<string> {
  await createAirwallexProcessor(airwallex)
    .probe()
    .catch(
      faultWith((error) =>
        isProcessorError(error, 'rejected') || /^credentials|^unauthorized/.test(error.code ?? '')
          ? 'Check that AIRWALLEX_CLIENT_ID and AIRWALLEX_API_KEY belong to AIRWALLEX_ENVIRONMENT, and that the key may use payment acceptance from this host’s address.'
          : `Check that this host may connect to ${airwallex.url}, and that Airwallex is up.`,
      ),
    );
  return 'The key signs in, and may read payments. No money moved.';
}
