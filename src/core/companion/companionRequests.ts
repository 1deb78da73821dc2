import { z } from 'zod';
import { endpointSchema, SERVICE_NAMES } from '../online/endpoint';
import { TRANSFER_REQUESTS } from '../transfer/transferRequests';

/** The requests that the watch answers. Their handlers are in `createWatchCompanion`. */
export const WATCH_REQUESTS = {
  ...TRANSFER_REQUESTS,
  /** A null `endpoint` removes the service. */
  setEndpoint: {
    params: z.object({
      service: z.enum(SERVICE_NAMES),
      endpoint: endpointSchema.nullable(),
    }),
    result: z.null(),
  },
};

/** The requests that the phone answers. Their handlers are in `createPhoneCompanion`. */
export const PHONE_REQUESTS = {
  /** Strings, because a newer watch can have languages that this phone does not know. */
  reportLanguages: { params: z.array(z.string()), result: z.null() },
};
