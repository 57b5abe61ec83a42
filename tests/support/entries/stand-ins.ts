import { request as httpRequest, type RequestListener } from 'node:http';
import { addControls } from '../../../sandbox/control-scope';
import { openDoor, type Door } from '../../../sandbox/door';
import { standInControls } from '../../../sandbox/stand-in-controls';
import { startStandIns, type StandIns } from '../../../sandbox/stand-ins';
import { createLog } from '../../../server/log';
import { answerCalls } from './channel';

/** A load balancer. As with a real one, a request to a server that has died is a lost connection. */
function balance(urls: string[]): RequestListener {
  let turn = 0;
  return (request, response) => {
    const { method, headers } = request;
    const target = urls[turn++ % urls.length]! + request.url;
    const onward = httpRequest(target, { method, headers }, (reply) => {
      reply.on('error', () => response.destroy());
      reply.pipe(response.writeHead(reply.statusCode!, reply.headers));
    });
    request.pipe(onward.on('error', () => response.destroy()));
  };
}

let door: Door;
let standIns: StandIns;

answerCalls({
  async start(directory: string) {
    door = await openDoor(0);
    standIns = await startStandIns(directory, door.origin, createLog('warn'));
    addControls(standIns.app, (controls) => standInControls(controls, standIns, door));
    await standIns.app.ready();
    door.standIns = (request, response) => standIns.app.routing(request, response);
    return standIns.config;
  },
  route(urls: string[]) {
    door.server = urls.length > 0 ? balance(urls) : undefined;
  },
  airwallex: (control: keyof StandIns['airwallex'], ...args: unknown[]) =>
    Reflect.apply(standIns.airwallex[control], undefined, args),
});
