import { readSuccessBody } from '../../../dev/testing/httpClient.js';

export function getIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}

/** The sign-in calls for a test stack. */
export function createSignInClient({ publicApi, smsGateway }) {
  const requestCode = (phone, api = publicApi) => api.post('/auth/request-code', { phone });
  return {
    requestCode,
    verifyCode: (phone, code, api = publicApi) => api.post('/auth/verify', { phone, code }),
    /** Requests a code and returns the one that the gateway received. */
    async receiveCode(phone) {
      await readSuccessBody(requestCode(phone));
      return smsGateway.messages.at(-1).code;
    },
  };
}
