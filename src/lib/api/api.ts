import type { ZodMiniType } from 'zod/mini';
import {
  cardSetup,
  deletionProgress,
  deletionRequest,
  knownPhone,
  paymentMethod,
  profile,
  signInGrant,
  signInReply,
} from '../contract/account';
import { appConfig } from '../contract/app-config';
import { API_PREFIX, empty, pageOf } from '../contract/common';
import { documentLink, type DocumentRequest } from '../contract/document';
import { historySummary } from '../contract/history';
import { home, type Home } from '../contract/home';
import { insurer, terms } from '../contract/insurer';
import type { ProfileInput } from '../contract/profile-input';
import { renewedSession, reportedSession, session, type Quote } from '../contract/session';
import { vehicle } from '../contract/vehicle';
import type { NewVehicle, VehicleEdit } from '../contract/vehicle-input';
import {
  createClient,
  type CallOptions,
  type Client,
  type ClientOptions,
  type Tagged,
} from './client';

/** The app's photos get through in this time at 50 kbit/s. */
const UPLOAD_TIMEOUT_MS = 60_000;
/** A season's photos arrive in this time at 1 Mbit/s. */
const EXPORT_TIMEOUT_MS = 300_000;
/** For calls that wait on the mail server or on Airwallex. */
const RELAYED: CallOptions = { timeoutMs: 30_000 };
/** For calls that need no sign-in. */
const PUBLIC: CallOptions = { bearer: null };

type RenewalUpload = Quote & { id: string; photoFront: Blob; photoRear: Blob };
export type SessionUpload = RenewalUpload & { vehicleId: string };
type VehicleChanges = VehicleEdit & { registrationPhoto?: Blob };
type OnProgress = CallOptions['onProgress'];

interface SessionQuery {
  vehicleId?: string;
  cursor?: string;
  limit?: number;
}

/** Text first, so that the server can read the fields before the files arrive. */
function upload(fields: object, onProgress?: OnProgress): CallOptions {
  const form = new FormData();
  const entries = Object.entries(fields) as [string, string | number | Blob | undefined][];
  for (const [name, value] of entries) {
    if (value !== undefined && !(value instanceof Blob)) form.append(name, String(value));
  }
  for (const [name, value] of entries) {
    if (value instanceof Blob) form.append(name, value, `${name}.jpg`);
  }
  return { body: form, timeoutMs: UPLOAD_TIMEOUT_MS, onProgress };
}

function queryString(query: SessionQuery): string {
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  return new URLSearchParams(given.map(([name, value]) => [name, String(value)])).toString();
}

function callsOn({ call, poll, download }: Client) {
  const get = <Reply>(path: string, reply: ZodMiniType<Reply>, how?: CallOptions) =>
    call('GET', path, reply, how);
  const post = <Reply>(path: string, reply: ZodMiniType<Reply>, body = {}, how?: CallOptions) =>
    call('POST', path, reply, { body, ...how });
  const at = encodeURIComponent;

  return {
    config: () => get('/config', appConfig, PUBLIC),
    help: () => get('/help', insurer, PUBLIC),
    terms: (version: string) => get(`/terms/${at(version)}`, terms, PUBLIC),
    home: (known?: Tagged<Home>) => poll('/home', home, known),
    photo: (url: string) => download(url),

    requestCode: (email: string, phoneTokens: string[]) =>
      post('/auth/code', empty, { email, phoneTokens }, { ...PUBLIC, ...RELAYED }),
    verifyCode: (email: string, code: string, attemptId: string, phoneTokens: string[]) =>
      post('/auth/verify', signInReply, { email, code, attemptId, phoneTokens }, PUBLIC),
    requestConfirmationCode: () => post('/account/confirmation/code', empty, {}, RELAYED),
    verifyConfirmationCode: (code: string, attemptId: string) =>
      post('/account/confirmation/verify', signInGrant, { code, attemptId }),
    requestNewAddressCode: (email: string) =>
      post('/account/email/code', empty, { email }, RELAYED),
    verifyNewAddress: (email: string, code: string) =>
      post('/account/email/verify', empty, { email, code }),
    phoneToken: () => get('/account/phone-token', knownPhone),
    signOutEverywhere: () => post('/account/sign-out-everywhere', empty),

    profile: () => get('/profile', profile),
    saveProfile: (body: ProfileInput) => call('PUT', '/profile', profile, { body }),
    changeProfile: (body: Partial<ProfileInput>) => call('PATCH', '/profile', profile, { body }),

    addVehicle: (input: NewVehicle & { registrationPhoto: Blob }) =>
      call('POST', '/vehicles', vehicle, upload(input)),
    editVehicle: (id: string, input: VehicleChanges) =>
      call('PATCH', `/vehicles/${at(id)}`, vehicle, upload(input)),
    /** For an approved vehicle, which becomes pending. Safe to repeat. */
    requestVehicleChange: (id: string, input: VehicleChanges) =>
      call('POST', `/vehicles/${at(id)}/changes`, vehicle, upload(input)),
    deleteVehicle: (id: string) => call('DELETE', `/vehicles/${at(id)}`, empty),

    startCardSetup: ({ paysDebts }: { paysDebts: boolean }) =>
      post(`/card-setups?paysDebts=${paysDebts}`, cardSetup, {}, RELAYED),
    completeCardSetup: (id: string) =>
      post(`/card-setups/${at(id)}/complete`, paymentMethod, {}, RELAYED),
    makeDefaultCard: (id: string) =>
      call('PUT', `/payment-methods/${at(id)}/default`, paymentMethod, { body: {} }),
    removeCard: (id: string) => call('DELETE', `/payment-methods/${at(id)}`, empty),
    retryDebts: () => post('/debts/retry', empty),

    startSession: (fields: SessionUpload, onProgress: OnProgress) =>
      call('POST', '/sessions', session, upload(fields, onProgress)),
    /** Resolves to the renewal, or to null if it has been abandoned. */
    async renewSession(runningId: string, fields: RenewalUpload, onProgress: OnProgress) {
      const path = `/sessions/${at(runningId)}/renewal`;
      return (await call('POST', path, renewedSession, upload(fields, onProgress))).renewalSession;
    },
    /** With no `deviceEndedAt`, the server ends it on receipt. */
    endSession: (id: string, deviceEndedAt: string | null, endToken?: string) =>
      post(`/sessions/${at(id)}/end`, session, { deviceEndedAt }, { bearer: endToken }),
    /** The session is null if no upload with that id has arrived. */
    report: (id: string, what: 'seen' | 'abandon') =>
      post(`/sessions/${at(id)}/${what}`, reportedSession),
    acknowledgeAutoOff: (id: string) => post(`/sessions/${at(id)}/auto-off-notice`, empty),

    sessions: (query: SessionQuery) => get(`/sessions?${queryString(query)}`, pageOf(session)),
    session: (id: string) => get(`/sessions/${at(id)}`, session),
    historySummary: (vehicleId?: string) =>
      get(`/history?${queryString({ vehicleId })}`, historySummary),
    documentLink: (request: DocumentRequest) => post('/document-links', documentLink, request),
    statementCsv: (year: number) => download(`${API_PREFIX}/statements/${year}`, EXPORT_TIMEOUT_MS),

    exportData: (photos: 'included' | 'listed') =>
      download(`${API_PREFIX}/account/export?photos=${photos}`, EXPORT_TIMEOUT_MS),
    requestDeletion: (receipt: string) =>
      post('/deletion-requests', deletionRequest, { receipt }, RELAYED),
    deletionProgress: (receipt: string) =>
      get(`/deletion-receipts/${at(receipt)}`, deletionProgress, PUBLIC),
    withdrawDeletion: () => post('/deletion-requests/withdrawal', empty),
  };
}

/** Each method rejects with an ApiError, and takes its reply's type from its schema. */
export type Api = ReturnType<typeof callsOn>;

export function createApi(options: ClientOptions): Api {
  return callsOn(createClient(options));
}
