import axios from 'axios';
import { millisecondsInMinute } from 'date-fns/constants';
import uniq from 'lodash-es/uniq';

import { isLanguage, type Language } from '@app/data/languages';
import { parseLookupResponse } from '@app/data/openFoodFacts';

import {
  type BarcodeLookup,
  type DeviceLocale,
  LOOKUP_TIMEOUT_MS,
} from '../types';

interface BarcodeLookupOptions {
  baseUrl: string;
  appVersion: string;
  /** The publisher's email address or URL; may be empty. */
  contact: string;
  deviceLocale: DeviceLocale;
}

/** The limit that Open Food Facts asks clients to keep. */
const MAX_REQUESTS_PER_MINUTE = 15;
const HTTP_OK = 200;
const HTTP_NOT_FOUND = 404;

function formatUserAgent(appVersion: string, contact: string): string {
  const productToken = `Pennyshelf/${appVersion}`;
  return contact ? `${productToken} (${contact})` : productToken;
}

/** Each language builds a catalog index on first use, so not all are tried. */
function getCategoryLanguages(deviceLocale: DeviceLocale): Language[] {
  return uniq([...deviceLocale.getLanguageCodes(), 'en']).filter(isLanguage);
}

export function createBarcodeLookup({
  baseUrl,
  appVersion,
  contact,
  deviceLocale,
}: BarcodeLookupOptions): BarcodeLookup {
  let requestTimestamps: number[] = [];

  return {
    async lookup(barcode) {
      requestTimestamps = requestTimestamps.filter(
        timestamp => Date.now() - timestamp < millisecondsInMinute,
      );
      if (requestTimestamps.length >= MAX_REQUESTS_PER_MINUTE) {
        throw new RangeError(
          `Lookup of barcode ${barcode} exceeds the limit of ${MAX_REQUESTS_PER_MINUTE} requests per minute`,
        );
      }
      requestTimestamps.push(Date.now());

      // On iOS, axios's `timeout` limits idle time and not the whole request.
      const abortController = new AbortController();
      const timeoutId = setTimeout(
        () => abortController.abort(),
        LOOKUP_TIMEOUT_MS,
      );
      try {
        const response = await axios.get<unknown>(
          `${baseUrl}/api/v2/product/${barcode}.json?fields=product_name,brands,categories`,
          {
            headers: { 'User-Agent': formatUserAgent(appVersion, contact) },
            signal: abortController.signal,
            // An unknown product is HTTP 404 with `status: 0` in the body.
            validateStatus: status =>
              status === HTTP_OK || status === HTTP_NOT_FOUND,
            withCredentials: false,
          },
        );
        const result = parseLookupResponse(
          response.data,
          getCategoryLanguages(deviceLocale),
        );
        if (response.status === HTTP_NOT_FOUND && result.found) {
          throw new Error(`HTTP 404 for barcode ${barcode} has body status 1`);
        }
        return result;
      } finally {
        clearTimeout(timeoutId);
      }
    },
  };
}
