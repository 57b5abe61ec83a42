import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { replyWithProblem } from '../server/http/errors';
import type { Api } from '../server/http/routes';
import { Refusal } from '../server/refusal';
import type { Problem } from '../src/lib/contract/problems';
import { SANDBOX_PREFIX } from './paths';
import { LOCAL_ONLY } from './refuse';
import { ServiceRefusal } from './riders';

function send(reply: FastifyReply, problem: Problem): void {
  void reply.code(problem.status).type('application/problem+json').send(JSON.stringify(problem));
}

/** Adds routes under `/sandbox`. They have no authentication, so no other site may call them. */
export function addControls(app: FastifyInstance, addRoutes: (controls: Api) => void): void {
  void app.register(
    (controls: Api, _options, done) => {
      controls.setValidatorCompiler(validatorCompiler);
      controls.setErrorHandler((error: FastifyError, request, reply) => {
        if (error instanceof ServiceRefusal) send(reply, error.problem);
        else replyWithProblem(error, request, reply);
      });
      controls.setNotFoundHandler(() => {
        throw new Refusal('not_found');
      });
      controls.addHook('onRequest', ({ headers }, reply, next) => {
        reply.header('cache-control', 'no-store');
        if (headers.origin && headers.origin !== `http://${headers.host}`) send(reply, LOCAL_ONLY);
        else next();
      });
      addRoutes(controls);
      done();
    },
    { prefix: SANDBOX_PREFIX },
  );
}
