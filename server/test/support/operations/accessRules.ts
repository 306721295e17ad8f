import { createUserFixture } from '../fixtures.js';

/**
 * Each request concerns one park, or a record there.
 *   noOrganisation     signed in, with no membership
 *   otherOrganisation  an admin of another organisation
 *   otherPark          a manager of another park in the same organisation
 *   staff              a staff member at the park, who has nothing to do with the record
 *   owner              the staff member who created the record, or whom it is about
 *   manager, admin     neither created the record, and the admin is assigned to no park
 */
// prettier-ignore
export const CALLER_NAMES =
  ['signedOut', 'noOrganisation', 'otherOrganisation', 'otherPark', 'staff', 'owner', 'manager', 'admin'];

/** The status that each of CALLER_NAMES gets for the operation's entry in VALID_REQUESTS. */
// prettier-ignore
export const EXPECTED_STATUSES = {
  //                          signed  no  other other
  //                           out   org   org  park  staff owner manager admin

  // Signing in, and the pages behind an e-mailed support link, need no session.
  getHealth:                  [200,  200,  200,  200,  200,  200,  200,  200],
  requestCode:                [204,  204,  204,  204,  204,  204,  204,  204],
  verifyCode:                 [200,  200,  200,  200,  200,  200,  200,  200],
  getSupportPage:             [200,  200,  200,  200,  200,  200,  200,  200],
  submitSupportReply:         [303,  303,  303,  303,  303,  303,  303,  303],
  renewSupportLink:           [200,  200,  200,  200,  200,  200,  200,  200],

  // Anyone signed in has an account, notifications and support requests, which are theirs alone.
  getMe:                      [401,  200,  200,  200,  200,  200,  200,  200],
  deleteSession:              [401,  204,  204,  204,  204,  204,  204,  204],
  deleteAccount:              [401,  204,  204,  204,  204,  204,  204,  204],
  listNotifications:          [401,  200,  200,  200,  200,  200,  200,  200],
  markNotificationsRead:      [401,  204,  204,  204,  204,  204,  204,  204],
  updateNotification:         [401,  404,  404,  404,  404,  200,  404,  404],
  listSupportTickets:         [401,  200,  200,  200,  200,  200,  200,  200],
  createSupportTicket:        [401,  201,  201,  201,  201,  201,  201,  201],
  getSupportTicket:           [401,  404,  404,  404,  404,  200,  404,  404],
  updateSupportTicket:        [401,  404,  404,  404,  404,  200,  404,  404],
  createSupportMessage:       [401,  404,  404,  404,  404,  201,  404,  404],

  // A user has one active membership.
  createOrganisation:         [401,  201,  409,  409,  409,  409,  409,  409],
  updateMe:                   [401,  403,  200,  200,  200,  200,  200,  200],
  leaveOrganisation:          [401,  403,  204,  204,  204,  204,  204,  204],
  listParks:                  [401,  403,  200,  200,  200,  200,  200,  200],
  listParkProgress:           [401,  403,  200,  200,  200,  200,  200,  200],
  listStarterSummaries:       [401,  403,  200,  200,  200,  200,  200,  200],
  listStarterTemplates:       [401,  403,  200,  200,  200,  200,  200,  200],

  // Admins run the organisation, its parks and its team. Only they can see an invitation.
  updateOrganisation:         [401,  403,  404,  403,  403,  403,  403,  200],
  createPark:                 [401,  403,  201,  403,  403,  403,  403,  201],
  updatePark:                 [401,  403,  404,  404,  403,  403,  403,  200],
  deletePark:                 [401,  403,  404,  404,  403,  403,  403,  204],
  inviteMember:               [401,  403,  422,  403,  403,  403,  403,  201],
  resendInvitation:           [401,  403,  404,  404,  404,  404,  404,  200],
  updateMember:               [401,  403,  404,  404,  403,  403,  403,  200],
  removeMember:               [401,  403,  404,  404,  403,  403,  403,  204],

  // Everyone at a park can read its records.
  getPark:                    [401,  403,  404,  404,  200,  200,  200,  200],
  listMembers:                [401,  403,  404,  404,  200,  200,  200,  200],
  getMember:                  [401,  403,  404,  404,  200,  200,  200,  200],
  getDashboard:               [401,  403,  404,  404,  200,  200,  200,  200],
  getCompliance:              [401,  403,  404,  404,  200,  200,  200,  200],
  listModules:                [401,  403,  404,  404,  200,  200,  200,  200],
  listAssets:                 [401,  403,  404,  404,  200,  200,  200,  200],
  getAsset:                   [401,  403,  404,  404,  200,  200,  200,  200],
  listStarterKeys:            [401,  403,  404,  404,  200,  200,  200,  200],
  listCheckTemplates:         [401,  403,  404,  404,  200,  200,  200,  200],
  getCheckTemplate:           [401,  403,  404,  404,  200,  200,  200,  200],
  listClosedPeriods:          [401,  403,  404,  404,  200,  200,  200,  200],
  getParkWork:                [401,  403,  404,  404,  200,  200,  200,  200],
  listTasks:                  [401,  403,  404,  404,  200,  200,  200,  200],
  getTask:                    [401,  403,  404,  404,  200,  200,  200,  200],
  listCheckRecords:           [401,  403,  404,  404,  200,  200,  200,  200],
  getCheckRecord:             [401,  403,  404,  404,  200,  200,  200,  200],
  listReadings:               [401,  403,  404,  404,  200,  200,  200,  200],
  listIncidents:              [401,  403,  404,  404,  200,  200,  200,  200],
  getIncident:                [401,  403,  404,  404,  200,  200,  200,  200],
  listMaintenanceJobs:        [401,  403,  404,  404,  200,  200,  200,  200],
  getMaintenanceJob:          [401,  403,  404,  404,  200,  200,  200,  200],
  listComments:               [401,  403,  404,  404,  200,  200,  200,  200],
  listDocuments:              [401,  403,  404,  404,  200,  200,  200,  200],
  listDocumentCoverage:       [401,  403,  404,  404,  200,  200,  200,  200],
  getDocument:                [401,  403,  404,  404,  200,  200,  200,  200],
  downloadFile:               [401,  403,  404,  404,  200,  200,  200,  200],
  listRiskAssessments:        [401,  403,  404,  404,  200,  200,  200,  200],
  getRiskAssessment:          [401,  403,  404,  404,  200,  200,  200,  200],

  // Everyone at a park can do field work.
  uploadFile:                 [401,  403,  404,  404,  201,  201,  201,  201],
  createCheckRecord:          [401,  403,  404,  404,  201,  201,  201,  201],
  createIncident:             [401,  403,  404,  404,  201,  201,  201,  201],
  createMaintenanceJob:       [401,  403,  404,  404,  201,  201,  201,  201],
  createComment:              [401,  403,  404,  404,  201,  201,  201,  201],
  skipTask:                   [401,  403,  404,  404,  200,  200,  200,  200],

  // The creator or a manager can change field work. Only its author can edit a comment.
  updateIncident:             [401,  403,  404,  404,  403,  200,  200,  200],
  updateMaintenanceJob:       [401,  403,  404,  404,  403,  200,  200,  200],
  updateComment:              [401,  403,  404,  404,  403,  200,  403,  403],
  deleteCheckRecord:          [401,  403,  404,  404,  403,  204,  204,  204],
  deleteIncident:             [401,  403,  404,  404,  403,  204,  204,  204],
  deleteMaintenanceJob:       [401,  403,  404,  404,  403,  204,  204,  204],
  deleteComment:              [401,  403,  404,  404,  403,  204,  204,  204],

  // Managers set up the park, schedule its checks and keep its documents.
  getParkSetup:               [401,  403,  404,  404,  403,  403,  200,  200],
  applyParkSetup:             [401,  403,  404,  404,  403,  403,  200,  200],
  createAsset:                [401,  403,  404,  404,  403,  403,  201,  201],
  createAssetBatch:           [401,  403,  404,  404,  403,  403,  201,  201],
  updateAsset:                [401,  403,  404,  404,  403,  403,  200,  200],
  deleteAsset:                [401,  403,  404,  404,  403,  403,  204,  204],
  createCheckTemplate:        [401,  403,  404,  404,  403,  403,  201,  201],
  updateCheckTemplate:        [401,  403,  404,  404,  403,  403,  200,  200],
  deleteCheckTemplate:        [401,  403,  404,  404,  403,  403,  204,  204],
  createClosedPeriod:         [401,  403,  404,  404,  403,  403,  201,  201],
  updateClosedPeriod:         [401,  403,  404,  404,  403,  403,  200,  200],
  deleteClosedPeriod:         [401,  403,  404,  404,  403,  403,  204,  204],
  createTask:                 [401,  403,  404,  404,  403,  403,  201,  201],
  updateTask:                 [401,  403,  404,  404,  403,  403,  200,  200],
  deleteTask:                 [401,  403,  404,  404,  403,  403,  204,  204],
  skipTasks:                  [401,  403,  404,  404,  403,  403,  200,  200],
  createDocument:             [401,  403,  404,  404,  403,  403,  201,  201],
  updateDocument:             [401,  403,  404,  404,  403,  403,  200,  200],
  renewDocument:              [401,  403,  404,  404,  403,  403,  201,  201],
  deleteDocument:             [401,  403,  404,  404,  403,  403,  204,  204],
  createRiskAssessment:       [401,  403,  404,  404,  403,  403,  201,  201],
  updateRiskAssessment:       [401,  403,  404,  404,  403,  403,  200,  200],
  discardRiskAssessmentDraft: [401,  403,  404,  404,  403,  403,  204,  204],
  deleteRiskAssessment:       [401,  403,  404,  404,  403,  403,  204,  204],

  // Staff see only their own training, and managers record that of their parks' people.
  listTrainees:               [401,  403,  404,  404,  200,  200,  200,  200],
  listTraineeNames:           [401,  403,  404,  404,  200,  200,  200,  200],
  listTrainingRecords:        [401,  403,  404,  404,  200,  200,  200,  200],
  getTrainingRecord:          [401,  403,  404,  404,  404,  200,  200,  200],
  createTrainingRecord:       [401,  403,  422,  422,  403,  403,  201,  201],
  createTrainingBatch:        [401,  403,  422,  422,  403,  403,  201,  201],
  updateTrainingRecord:       [401,  403,  404,  404,  404,  403,  200,  200],
  deleteTrainingRecord:       [401,  403,  404,  404,  404,  403,  204,  204],

  // Reports and the audit log are for managers. Anyone can export what they can read in the app.
  getComplianceReport:        [401,  403,  404,  404,  403,  403,  200,  200],
  getIncidentReport:          [401,  403,  404,  404,  403,  403,  200,  200],
  listAuditEvents:            [401,  403,  404,  404,  403,  403,  200,  200],
  listAuditActors:            [401,  403,  200,  200,  403,  403,  200,  200],
  getRiskAssessmentReport:    [401,  403,  404,  404,  200,  200,  200,  200],
  getCsvExport:               [401,  403,  404,  404,  200,  200,  200,  200],
};

/** Returns a caller who may use `operationId`, preferring the scenario's admin. */
export async function getAllowedCaller({ admin, staff }, operationId) {
  const isAllowed = name => EXPECTED_STATUSES[operationId][CALLER_NAMES.indexOf(name)] < 400;
  if (isAllowed('admin')) {
    return admin;
  }
  return isAllowed('owner') ? staff : createUserFixture();
}
