import { loadEnv, type Plugin } from 'vite';

/** The origin of the server that a phone build talks to. */
export function serverOrigin(setting = ''): string {
  const url = URL.canParse(setting) ? new URL(setting) : null;
  if (url?.protocol !== 'https:' || url.href !== `${url.origin}/`) {
    throw new Error(
      'A phone build needs its server: set VITE_SERVER_URL to an https address with no path, such as https://cover.example.com',
    );
  }
  return url.origin;
}

/** No server sends headers for files inside the app. Cards are added in the system browser. */
function contentSecurityPolicy(server: string): string {
  return [
    `default-src 'self'`,
    `connect-src 'self' ${server} https://identitytoolkit.googleapis.com https://securetoken.googleapis.com`,
    `img-src 'self' blob: data:`,
    // The HEIC decoder starts its worker from a blob.
    `worker-src 'self' blob:`,
    // Ionic writes its components' styles into the page.
    `style-src 'self' 'unsafe-inline'`,
    `frame-src 'none'`,
    `object-src 'none'`,
    `base-uri 'self'`,
    `form-action 'none'`,
  ].join('; ');
}

/** What `vite build --mode native` does differently. */
export function nativeBuild(): Plugin {
  let server: string;
  return {
    name: 'native-build',
    apply: (_config, { mode }) => mode === 'native',
    config(_config, { mode }) {
      server = serverOrigin(loadEnv(mode, process.cwd()).VITE_SERVER_URL);
    },
    // After the charset, and so after the bridge that Android writes inline at the top of <head>.
    transformIndexHtml: (html) =>
      html.replace(
        /<meta charset[^>]*>/i,
        `$&\n    <meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy(server)}" />`,
      ),
  };
}
