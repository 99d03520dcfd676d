// Starts the Firebase services that Nkae uses.

import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getLite } from 'firebase/firestore/lite';
import { REGION } from '../../functions/domain/region';

/**
 * @param {object} options the Firebase project's web configuration
 * @param {object} persistence where Auth keeps the sign-in
 * @returns {{ auth: object, db: object, liteDb: object }} Auth, Firestore and Firestore Lite
 */
export function startFirebase(options, persistence) {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    db: getFirestore(app),
    liteDb: getLite(app),
  };
}

/**
 * Where Firebase serves a project's functions.
 * @param {{ projectId: string }} options @returns {string}
 */
export const functionsUrlOf = ({ projectId }) =>
  `https://${REGION}-${projectId}.cloudfunctions.net`;
