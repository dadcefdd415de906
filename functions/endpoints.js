import { onDocumentCreated, onDocumentWritten } from "firebase-functions/firestore";
import { onRequest } from "firebase-functions/https";

import * as installations from "./accounts/installations";
import * as invites from "./accounts/invites";
import * as members from "./accounts/members";
import * as organizations from "./accounts/organizations";
import * as pushTokens from "./accounts/pushTokens";
import * as signInCodes from "./accounts/signInCodes";
import * as labs from "./admin/labs";
import * as licenses from "./admin/licenses";
import * as templates from "./admin/templates";
import { defineCallable } from "./core/callable";
import { handleMediaRequest } from "./media/mediaRequests";
import { handleStatusEventCreated } from "./notifications/notifications";
import * as labActions from "./orders/labActions";
import * as submission from "./orders/submission";
import { handleInspectionWritten, handlePhotoWritten } from "./purge";

export const createOrganization = defineCallable(organizations.createOrganization);
export const updateOrganization = defineCallable(organizations.updateOrganization);
export const createInvite = defineCallable(invites.createInvite);
export const listInvites = defineCallable(invites.listInvites);
export const revokeInvite = defineCallable(invites.revokeInvite);
export const redeemInvite = defineCallable(invites.redeemInvite);
export const getMembership = defineCallable(members.getMembership);
export const updateMember = defineCallable(members.updateMember);
export const deleteAccount = defineCallable(members.deleteAccount);
export const registerInstallation = defineCallable(installations.registerInstallation);
export const registerPushToken = defineCallable(pushTokens.registerPushToken);
export const unregisterPushToken = defineCallable(pushTokens.unregisterPushToken, {
  allowsSignedOut: true,
});
export const createSignInCode = defineCallable(signInCodes.createSignInCode);
export const issueCustomToken = defineCallable(signInCodes.issueCustomToken, {
  allowsSignedOut: true,
});

export const saveLab = defineCallable(labs.saveLab);
export const saveMemberLicense = defineCallable(licenses.saveMemberLicense);
export const publishTemplate = defineCallable(templates.publishTemplate);

export const submitOrder = defineCallable(submission.submitOrder);
export const cancelOrder = defineCallable(submission.cancelOrder);
export const markOrderReceived = defineCallable(labActions.markOrderReceived);
export const markOrderInAnalysis = defineCallable(labActions.markOrderInAnalysis);
export const postOrderResults = defineCallable(labActions.postOrderResults);

// A request holds several copies of a file of up to 20 MB in memory.
export const serveMedia = onRequest(
  { memory: "1GiB", concurrency: 4, timeoutSeconds: 300 },
  handleMediaRequest,
);

export const createNotification = onDocumentCreated(
  { document: "statusEvents/{eventId}", retry: true },
  handleStatusEventCreated,
);
export const purgeInspection = onDocumentWritten(
  { document: "inspections/{inspectionId}", retry: true, timeoutSeconds: 540 },
  handleInspectionWritten,
);
export const purgePhoto = onDocumentWritten(
  { document: "photos/{photoId}", retry: true },
  handlePhotoWritten,
);
