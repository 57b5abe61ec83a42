import {
  cardSetup,
  deletionProgress,
  deletionRequest,
  knownPhone,
  paymentMethod,
  profile,
  signInGrant,
  signInReply,
  type SignInReply,
  type CardSetup,
  type DeletionProgress,
  type DeletionRequest,
  type PaymentMethod,
  type Profile,
} from '../contract/account';
import { appConfig, type AppConfig } from '../contract/app-config';
import { API_PREFIX, empty, pageOf, type Page } from '../contract/common';
import { documentLink, type DocumentLink, type DocumentRequest } from '../contract/document';
import { historySummary, type HistorySummary } from '../contract/history';
import { home, type Home } from '../contract/home';
import { insurer, terms, type Insurer, type Terms } from '../contract/insurer';
import type { ProfileInput } from '../contract/profile-input';
import {
  renewedSession,
  reportedSession,
  session,
  type Quote,
  type Session,
} from '../contract/session';
import { vehicle, type Vehicle } from '../contract/vehicle';
import type { NewVehicle, VehicleEdit } from '../contract/vehicle-input';
import { createClient, type ClientOptions, type Tagged } from './client';

/** The app's photos get through in this time at 50 kbit/s. */
const UPLOAD_TIMEOUT_MS = 60_000;
/** For calls that wait on the mail server or on Airwallex. */
const RELAYED_TIMEOUT_MS = 30_000;
/** A season's photos arrive in this time at 1 Mbit/s. */
const EXPORT_TIMEOUT_MS = 300_000;

export interface SessionUpload extends Quote {
  id: string;
  vehicleId: string;
  photoFront: Blob;
  photoRear: Blob;
}

export interface SessionQuery {
  vehicleId?: string;
  cursor?: string;
  limit?: number;
}

/** Each method rejects with an ApiError. */
export interface Api {
  config(): Promise<AppConfig>;
  help(): Promise<Insurer>;
  terms(version: string): Promise<Terms>;
  requestCode(email: string, phoneTokens: string[]): Promise<unknown>;
  verifyCode(
    email: string,
    code: string,
    attemptId: string,
    phoneTokens: string[],
  ): Promise<SignInReply>;
  requestConfirmationCode(): Promise<unknown>;
  verifyConfirmationCode(code: string, attemptId: string): Promise<{ customToken: string }>;
  requestNewAddressCode(email: string): Promise<unknown>;
  verifyNewAddress(email: string, code: string): Promise<unknown>;
  phoneToken(): Promise<{ phoneToken: string }>;
  signOutEverywhere(): Promise<unknown>;
  exportData(withPhotos: boolean): Promise<Blob>;
  home(known?: Tagged<Home>): Promise<Tagged<Home>>;
  profile(): Promise<Profile>;
  saveProfile(input: ProfileInput): Promise<Profile>;
  changeProfile(changes: Partial<ProfileInput>): Promise<Profile>;
  addVehicle(input: NewVehicle & { registrationPhoto: Blob }): Promise<Vehicle>;
  editVehicle(id: string, input: VehicleEdit & { registrationPhoto?: Blob }): Promise<Vehicle>;
  /** For an approved vehicle, which becomes pending. Safe to repeat. */
  requestVehicleChange: Api['editVehicle'];
  deleteVehicle(id: string): Promise<unknown>;
  photo(url: string): Promise<Blob>;
  startCardSetup(options: { paysDebts: boolean }): Promise<CardSetup>;
  completeCardSetup(id: string): Promise<PaymentMethod>;
  makeDefaultCard(id: string): Promise<PaymentMethod>;
  removeCard(id: string): Promise<unknown>;
  retryDebts(): Promise<unknown>;
  sessions(query: SessionQuery): Promise<Page<Session>>;
  session(id: string): Promise<Session>;
  historySummary(vehicleId?: string): Promise<HistorySummary>;
  documentLink(request: DocumentRequest): Promise<DocumentLink>;
  statementCsv(year: number): Promise<Blob>;
  startSession(upload: SessionUpload, onProgress: (fraction: number) => void): Promise<Session>;
  /** Resolves to the renewal, or to null if it has been abandoned. */
  renewSession(
    runningId: string,
    upload: Omit<SessionUpload, 'vehicleId'>,
    onProgress: (fraction: number) => void,
  ): Promise<Session | null>;
  /** With no `deviceEndedAt`, the server ends it on receipt. */
  endSession(id: string, deviceEndedAt: string | null, endToken?: string): Promise<Session>;
  /** The session is null if no upload with that id has arrived. */
  report(id: string, what: 'seen' | 'abandon'): Promise<{ session: Session | null }>;
  acknowledgeAutoOff(id: string): Promise<unknown>;
  requestDeletion(receipt: string): Promise<DeletionRequest>;
  deletionProgress(receipt: string): Promise<DeletionProgress>;
  withdrawDeletion(): Promise<unknown>;
}

/** Text first, so that the server can read the fields before the files arrive. */
function multipart(fields: object): FormData {
  const form = new FormData();
  const entries = Object.entries(fields) as [string, string | number | Blob | undefined][];
  for (const [name, value] of entries) {
    if (value !== undefined && !(value instanceof Blob)) form.append(name, String(value));
  }
  for (const [name, value] of entries) {
    if (value instanceof Blob) form.append(name, value, `${name}.jpg`);
  }
  return form;
}

function queryString(query: SessionQuery): string {
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  return new URLSearchParams(given.map(([name, value]) => [name, String(value)])).toString();
}

export function createApi(options: ClientOptions): Api {
  const client = createClient(options);
  const upload = (fields: object) => ({ body: multipart(fields), timeoutMs: UPLOAD_TIMEOUT_MS });
  const relayed = { body: {}, timeoutMs: RELAYED_TIMEOUT_MS };
  const at = encodeURIComponent;

  return {
    config: () => client.call('GET', '/config', appConfig, { bearer: null }),
    help: () => client.call('GET', '/help', insurer, { bearer: null }),
    terms: (version) => client.call('GET', `/terms/${at(version)}`, terms, { bearer: null }),
    requestCode: (email, phoneTokens) =>
      client.call('POST', '/auth/code', empty, {
        ...relayed,
        body: { email, phoneTokens },
        bearer: null,
      }),
    verifyCode: (email, code, attemptId, phoneTokens) =>
      client.call('POST', '/auth/verify', signInReply, {
        body: { email, code, attemptId, phoneTokens },
        bearer: null,
      }),
    requestConfirmationCode: () =>
      client.call('POST', '/account/confirmation/code', empty, relayed),
    verifyConfirmationCode: (code, attemptId) =>
      client.call('POST', '/account/confirmation/verify', signInGrant, {
        body: { code, attemptId },
      }),
    requestNewAddressCode: (email) =>
      client.call('POST', '/account/email/code', empty, { ...relayed, body: { email } }),
    verifyNewAddress: (email, code) =>
      client.call('POST', '/account/email/verify', empty, { body: { email, code } }),
    phoneToken: () => client.call('GET', '/account/phone-token', knownPhone),
    signOutEverywhere: () =>
      client.call('POST', '/account/sign-out-everywhere', empty, { body: {} }),
    exportData: (withPhotos) =>
      client.download(
        `${API_PREFIX}/account/export?photos=${withPhotos ? 'included' : 'listed'}`,
        EXPORT_TIMEOUT_MS,
      ),
    home: (known) => client.poll('/home', home, known),
    profile: () => client.call('GET', '/profile', profile),
    saveProfile: (body) => client.call('PUT', '/profile', profile, { body }),
    changeProfile: (body) => client.call('PATCH', '/profile', profile, { body }),
    addVehicle: (input) => client.call('POST', '/vehicles', vehicle, upload(input)),
    editVehicle: (id, input) => client.call('PATCH', `/vehicles/${at(id)}`, vehicle, upload(input)),
    requestVehicleChange: (id, input) =>
      client.call('POST', `/vehicles/${at(id)}/changes`, vehicle, upload(input)),
    deleteVehicle: (id) => client.call('DELETE', `/vehicles/${at(id)}`, empty),
    photo: (url) => client.download(url),
    startCardSetup: ({ paysDebts }) =>
      client.call('POST', `/card-setups?paysDebts=${paysDebts}`, cardSetup, relayed),
    completeCardSetup: (id) =>
      client.call('POST', `/card-setups/${at(id)}/complete`, paymentMethod, relayed),
    makeDefaultCard: (id) =>
      client.call('PUT', `/payment-methods/${at(id)}/default`, paymentMethod, { body: {} }),
    removeCard: (id) => client.call('DELETE', `/payment-methods/${at(id)}`, empty),
    retryDebts: () => client.call('POST', '/debts/retry', empty, { body: {} }),
    sessions: (query) => client.call('GET', `/sessions?${queryString(query)}`, pageOf(session)),
    session: (id) => client.call('GET', `/sessions/${at(id)}`, session),
    historySummary: (vehicleId) =>
      client.call('GET', `/history?${queryString({ vehicleId })}`, historySummary),
    documentLink: (body) => client.call('POST', '/document-links', documentLink, { body }),
    statementCsv: (year) => client.download(`${API_PREFIX}/statements/${year}`, EXPORT_TIMEOUT_MS),
    startSession: (fields, onProgress) =>
      client.call('POST', '/sessions', session, { ...upload(fields), onProgress }),
    renewSession: (id, fields, onProgress) =>
      client
        .call('POST', `/sessions/${at(id)}/renewal`, renewedSession, {
          ...upload(fields),
          onProgress,
        })
        .then(({ renewalSession }) => renewalSession),
    endSession: (id, deviceEndedAt, bearer) =>
      client.call('POST', `/sessions/${at(id)}/end`, session, { body: { deviceEndedAt }, bearer }),
    report: (id, what) =>
      client.call('POST', `/sessions/${at(id)}/${what}`, reportedSession, { body: {} }),
    acknowledgeAutoOff: (id) =>
      client.call('POST', `/sessions/${at(id)}/auto-off-notice`, empty, { body: {} }),
    requestDeletion: (receipt) =>
      client.call('POST', '/deletion-requests', deletionRequest, { ...relayed, body: { receipt } }),
    deletionProgress: (receipt) =>
      client.call('GET', `/deletion-receipts/${at(receipt)}`, deletionProgress, { bearer: null }),
    withdrawDeletion: () =>
      client.call('POST', '/deletion-requests/withdrawal', empty, { body: {} }),
  };
}
