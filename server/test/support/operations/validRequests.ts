import { buildAssetBody } from '../assetFixtures.js';
import { buildAnswers } from '../checkFixtures.js';
import { buildTrainingBody } from '../documentFixtures.js';
import { PDF_CONTENT } from '../fileFixtures.js';
import { createEmailAddress } from '../fixtures.js';
import { buildIncidentBody, buildJobBody } from '../incidentFixtures.js';
import { buildRiskAssessmentBody } from '../riskFixtures.js';
import { buildTemplateBody } from '../templateFixtures.js';
import { buildTicketBody } from '../ticketFixtures.js';
import { credentials, ids } from './placeholders.js';

const parkId = ids.park;
const clientId = () => crypto.randomUUID();
const course = () => `Course ${crypto.randomUUID()}`;
const photoIds = [ids.newPhoto];

/** A request whose path holds `id`. */
const buildItemRequest = (id, body?) => ({ params: { id }, body });
const parkListRequest = { query: { parkId } };
const supportLinkRequest = { params: { token: credentials.supportToken } };

const park = { name: 'Heather Glen', postcode: 'PH22 1RB' };
const closedPeriod = { startsOn: '2027-07-20', endsOn: '2027-07-25' };
const assignment = { assetId: ids.asset, assigneeId: ids.member };
const task = { moduleKey: 'gas', title: 'Fit a cap', dueAt: '2027-07-17T09:00:00Z', ...assignment };
const template = buildTemplateBody({ assetIds: [ids.asset], defaultAssigneeId: ids.member });
const comment = { body: 'Can you take a look?', mentionIds: [ids.member] };
const documentVersion = { fileId: ids.newPdf, issuedOn: '2027-07-01', expiresOn: '2028-07-01' };
const documentDetails = { moduleKey: 'gas', title: 'Gas record', category: 'certificate' };

/** One valid request for each operationId. A function is a placeholder: see placeholders.ts. */
export const VALID_REQUESTS = {
  getHealth: {},
  requestCode: { body: { email: createEmailAddress } },
  verifyCode: { body: { email: credentials.email, code: credentials.code } },
  deleteSession: {},
  getMe: {},
  updateMe: { body: { displayName: 'Sam Price' } },
  deleteAccount: {},
  leaveOrganisation: {},
  createOrganisation: { body: { name: 'Highland Parks', displayName: 'Isla Reid', park } },
  updateOrganisation: buildItemRequest(ids.organisation, { name: 'Highland Parks' }),

  listParks: {},
  createPark: { body: park },
  getPark: buildItemRequest(parkId),
  updatePark: buildItemRequest(parkId, { ...park, enabledModules: ['fire'] }),
  deletePark: { params: { id: parkId }, query: { name: 'Birch Park' } },
  listStarterKeys: buildItemRequest(parkId),
  getParkSetup: buildItemRequest(parkId),
  applyParkSetup: buildItemRequest(parkId, { facilities: [{ key: 'play-area', assetCount: 2 }] }),

  listMembers: parkListRequest,
  inviteMember: { body: { email: createEmailAddress, role: 'staff', parkIds: [parkId] } },
  getMember: buildItemRequest(ids.member),
  updateMember: buildItemRequest(ids.member, { role: 'manager', parkIds: [parkId] }),
  removeMember: buildItemRequest(ids.member),
  resendInvitation: buildItemRequest(ids.invitedMember),

  uploadFile: { body: { parkId, clientId, file: PDF_CONTENT } },
  downloadFile: buildItemRequest(ids.documentFile),

  getDashboard: parkListRequest,
  getCompliance: parkListRequest,
  listModules: parkListRequest,

  listAssets: parkListRequest,
  getAsset: buildItemRequest(ids.asset),
  createAsset: { body: buildAssetBody({ parkId, photoId: ids.newPhoto }) },
  createAssetBatch: {
    body: buildAssetBody({ parkId, namePrefix: 'Hot tub', firstNumber: 1, lastNumber: 3 }),
  },
  updateAsset: buildItemRequest(ids.asset, { active: false, photoId: ids.newPhoto }),
  deleteAsset: buildItemRequest(ids.asset),

  listStarterSummaries: {},
  listStarterTemplates: { query: { moduleKey: 'fire' } },
  listCheckTemplates: parkListRequest,
  getCheckTemplate: buildItemRequest(ids.template),
  createCheckTemplate: { body: { parkId, ...template } },
  updateCheckTemplate: buildItemRequest(ids.template, template),
  deleteCheckTemplate: buildItemRequest(ids.template),

  listClosedPeriods: parkListRequest,
  createClosedPeriod: { body: { parkId, ...closedPeriod } },
  updateClosedPeriod: buildItemRequest(ids.closedPeriod, closedPeriod),
  deleteClosedPeriod: buildItemRequest(ids.closedPeriod),

  getParkWork: parkListRequest,
  listParkProgress: {},
  listTasks: parkListRequest,
  getTask: buildItemRequest(ids.scheduledTask),
  createTask: { body: { parkId, ...task } },
  updateTask: buildItemRequest(ids.oneOffTask, task),
  deleteTask: buildItemRequest(ids.oneOffTask),
  skipTask: buildItemRequest(ids.oneOffTask, { clientId, reason: 'Pool closed' }),
  skipTasks: { body: { taskIds: [ids.oneOffTask], reason: 'Pool closed' } },

  listCheckRecords: parkListRequest,
  listReadings: parkListRequest,
  getCheckRecord: buildItemRequest(ids.checkRecord),
  createCheckRecord: {
    body: { clientId, taskId: ids.scheduledTask, answers: buildAnswers(), photoIds },
  },
  deleteCheckRecord: buildItemRequest(ids.checkRecord),

  listIncidents: parkListRequest,
  getIncident: buildItemRequest(ids.incident),
  createIncident: { body: buildIncidentBody({ parkId, clientId, photoIds, riddor: true }) },
  updateIncident: buildItemRequest(ids.incident, { location: 'Pool steps', photoIds }),
  deleteIncident: buildItemRequest(ids.incident),

  listMaintenanceJobs: parkListRequest,
  getMaintenanceJob: buildItemRequest(ids.job),
  createMaintenanceJob: {
    body: buildJobBody({
      parkId,
      clientId,
      photoIds,
      ...assignment,
      sourceRecordId: ids.checkRecord,
      sourceIncidentId: ids.incident,
    }),
  },
  updateMaintenanceJob: buildItemRequest(ids.job, { priority: 'urgent', photoIds, ...assignment }),
  deleteMaintenanceJob: buildItemRequest(ids.job),

  listComments: { query: { parentType: 'job', parentId: ids.job } },
  createComment: { body: { parentType: 'incident', parentId: ids.incident, ...comment } },
  updateComment: buildItemRequest(ids.comment, comment),
  deleteComment: buildItemRequest(ids.comment),

  listDocuments: parkListRequest,
  listDocumentCoverage: { query: { parkId, moduleKey: 'pool_hottub' } },
  getDocument: buildItemRequest(ids.document),
  createDocument: { body: { parkId, assetId: ids.asset, ...documentDetails, ...documentVersion } },
  updateDocument: buildItemRequest(ids.document, { assetId: ids.asset, ...documentVersion }),
  renewDocument: buildItemRequest(ids.document, documentVersion),
  deleteDocument: buildItemRequest(ids.document),

  listRiskAssessments: parkListRequest,
  getRiskAssessment: buildItemRequest(ids.riskAssessment),
  createRiskAssessment: { body: buildRiskAssessmentBody({ parkId }) },
  updateRiskAssessment: buildItemRequest(
    ids.riskAssessment,
    buildRiskAssessmentBody({ title: 'Outdoor pool' }),
  ),
  discardRiskAssessmentDraft: buildItemRequest(ids.editedRiskAssessment),
  deleteRiskAssessment: buildItemRequest(ids.riskAssessment),

  listTrainees: parkListRequest,
  listTraineeNames: parkListRequest,
  listTrainingRecords: parkListRequest,
  getTrainingRecord: buildItemRequest(ids.trainingRecord),
  createTrainingRecord: {
    body: buildTrainingBody({ memberId: ids.member, course, certificateFileId: ids.newPdf }),
  },
  createTrainingBatch: { body: buildTrainingBody({ memberIds: [ids.member] }) },
  updateTrainingRecord: buildItemRequest(ids.trainingRecord, { documentId: ids.document }),
  deleteTrainingRecord: buildItemRequest(ids.trainingRecord),

  getComplianceReport: { query: { parkId, startsOn: '2027-07-01', endsOn: '2027-07-31' } },
  getIncidentReport: buildItemRequest(ids.incident),
  getRiskAssessmentReport: buildItemRequest(ids.riskAssessment),
  getCsvExport: { params: { dataset: 'check-records' }, query: { parkId } },
  listAuditEvents: parkListRequest,
  listAuditActors: { query: {} },

  listNotifications: {},
  updateNotification: buildItemRequest(ids.notification, { read: true }),
  markNotificationsRead: { body: {} },

  listSupportTickets: {},
  createSupportTicket: {
    body: buildTicketBody({
      device: {
        model: 'Pixel 8',
        operatingSystem: 'Android 15',
        appVersion: '1',
        buildNumber: '1',
      },
    }),
  },
  getSupportTicket: buildItemRequest(ids.ticket),
  updateSupportTicket: buildItemRequest(ids.ticket, { status: 'closed' }),
  createSupportMessage: buildItemRequest(ids.ticket, { body: 'Any news?' }),
  getSupportPage: supportLinkRequest,
  submitSupportReply: { ...supportLinkRequest, body: { body: 'Add a closed period.' } },
  renewSupportLink: supportLinkRequest,
};
