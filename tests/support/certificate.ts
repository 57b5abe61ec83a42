import { execFileSync } from 'node:child_process';

const SELF_SIGNED =
  'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1 -keyout - -out -';

/** A key and its certificate for 127.0.0.1, in one PEM text. */
export const selfSignedPem = (): string =>
  execFileSync('openssl', SELF_SIGNED.split(' '), { stdio: 'pipe', encoding: 'utf8' });
