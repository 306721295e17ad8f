import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'Health',
  'Auth',
  'Me',
  'Members',
  'Parks',
  'Tasks',
  'CheckTemplates',
  'Incidents',
  'Jobs',
  'Documents',
  'RiskAssessments',
  'Notifications',
  'Training',
  'Files',
  'Assets',
  'ClosedPeriods',
  'StarterLibrary',
  'CheckRecords',
  'Comments',
  'Support',
  'Reports',
  'Audit',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['Health'],
      }),
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: queryArg => ({ url: `/auth/code`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Auth'],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: queryArg => ({ url: `/auth/verify`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Auth'],
      }),
      deleteSession: build.mutation<DeleteSessionApiResponse, DeleteSessionApiArg>({
        query: () => ({ url: `/auth/session`, method: 'DELETE' }),
        invalidatesTags: ['Auth'],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ['Me', 'Members', 'Parks'],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: queryArg => ({ url: `/me`, method: 'PATCH', body: queryArg.body }),
        invalidatesTags: ['Me', 'Members'],
      }),
      deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
        query: () => ({ url: `/me`, method: 'DELETE' }),
        invalidatesTags: ['Auth'],
      }),
      leaveOrganisation: build.mutation<LeaveOrganisationApiResponse, LeaveOrganisationApiArg>({
        query: () => ({ url: `/me/membership`, method: 'DELETE' }),
        invalidatesTags: ['Me'],
      }),
      createOrganisation: build.mutation<CreateOrganisationApiResponse, CreateOrganisationApiArg>({
        query: queryArg => ({ url: `/organisations`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Me'],
      }),
      updateOrganisation: build.mutation<UpdateOrganisationApiResponse, UpdateOrganisationApiArg>({
        query: queryArg => ({
          url: `/organisations/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Me'],
      }),
      listParks: build.query<ListParksApiResponse, ListParksApiArg>({
        query: () => ({ url: `/parks` }),
        providesTags: ['Parks'],
      }),
      createPark: build.mutation<CreateParkApiResponse, CreateParkApiArg>({
        query: queryArg => ({ url: `/parks`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Parks', 'Members'],
      }),
      getPark: build.query<GetParkApiResponse, GetParkApiArg>({
        query: queryArg => ({ url: `/parks/${queryArg.id}` }),
        providesTags: ['Parks'],
      }),
      updatePark: build.mutation<UpdateParkApiResponse, UpdateParkApiArg>({
        query: queryArg => ({ url: `/parks/${queryArg.id}`, method: 'PATCH', body: queryArg.body }),
        invalidatesTags: ['Parks', 'Tasks', 'CheckTemplates'],
      }),
      deletePark: build.mutation<DeleteParkApiResponse, DeleteParkApiArg>({
        query: queryArg => ({
          url: `/parks/${queryArg.id}`,
          method: 'DELETE',
          params: {
            name: queryArg.name,
          },
        }),
        invalidatesTags: [
          'Parks',
          'Members',
          'Tasks',
          'Incidents',
          'Jobs',
          'Documents',
          'RiskAssessments',
          'Notifications',
        ],
      }),
      listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
        query: queryArg => ({
          url: `/members`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            role: queryArg.role,
            search: queryArg.search,
            parkId: queryArg.parkId,
            status: queryArg.status,
          },
        }),
        providesTags: ['Members'],
      }),
      inviteMember: build.mutation<InviteMemberApiResponse, InviteMemberApiArg>({
        query: queryArg => ({ url: `/members`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Members'],
      }),
      getMember: build.query<GetMemberApiResponse, GetMemberApiArg>({
        query: queryArg => ({ url: `/members/${queryArg.id}` }),
        providesTags: ['Members'],
      }),
      updateMember: build.mutation<UpdateMemberApiResponse, UpdateMemberApiArg>({
        query: queryArg => ({
          url: `/members/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Members', 'Tasks', 'Jobs', 'CheckTemplates', 'Training'],
      }),
      removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>({
        query: queryArg => ({ url: `/members/${queryArg.id}`, method: 'DELETE' }),
        invalidatesTags: ['Members', 'Tasks', 'Jobs', 'CheckTemplates', 'Training'],
      }),
      resendInvitation: build.mutation<ResendInvitationApiResponse, ResendInvitationApiArg>({
        query: queryArg => ({ url: `/members/${queryArg.id}/resend-invitation`, method: 'POST' }),
        invalidatesTags: ['Members'],
      }),
      uploadFile: build.mutation<UploadFileApiResponse, UploadFileApiArg>({
        query: queryArg => ({ url: `/files`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Files'],
      }),
      getDashboard: build.query<GetDashboardApiResponse, GetDashboardApiArg>({
        query: queryArg => ({
          url: `/dashboard`,
          params: {
            parkId: queryArg.parkId,
          },
        }),
        providesTags: ['Parks', 'Tasks', 'CheckTemplates', 'Incidents', 'Documents'],
      }),
      getCompliance: build.query<GetComplianceApiResponse, GetComplianceApiArg>({
        query: queryArg => ({
          url: `/compliance`,
          params: {
            parkId: queryArg.parkId,
          },
        }),
        providesTags: ['Parks', 'Tasks'],
      }),
      listModules: build.query<ListModulesApiResponse, ListModulesApiArg>({
        query: queryArg => ({
          url: `/modules`,
          params: {
            parkId: queryArg.parkId,
          },
        }),
        providesTags: ['Parks', 'Tasks', 'CheckTemplates'],
      }),
      listAssets: build.query<ListAssetsApiResponse, ListAssetsApiArg>({
        query: queryArg => ({
          url: `/assets`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            parkId: queryArg.parkId,
            moduleKey: queryArg.moduleKey,
            active: queryArg.active,
          },
        }),
        providesTags: ['Assets'],
      }),
      createAsset: build.mutation<CreateAssetApiResponse, CreateAssetApiArg>({
        query: queryArg => ({ url: `/assets`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Assets', 'CheckTemplates', 'Tasks'],
      }),
      getAsset: build.query<GetAssetApiResponse, GetAssetApiArg>({
        query: queryArg => ({ url: `/assets/${queryArg.id}` }),
        providesTags: ['Assets'],
      }),
      updateAsset: build.mutation<UpdateAssetApiResponse, UpdateAssetApiArg>({
        query: queryArg => ({
          url: `/assets/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Assets', 'CheckTemplates', 'Tasks'],
      }),
      deleteAsset: build.mutation<DeleteAssetApiResponse, DeleteAssetApiArg>({
        query: queryArg => ({ url: `/assets/${queryArg.id}`, method: 'DELETE' }),
        invalidatesTags: ['Assets', 'CheckTemplates', 'Tasks'],
      }),
      createAssetBatch: build.mutation<CreateAssetBatchApiResponse, CreateAssetBatchApiArg>({
        query: queryArg => ({ url: `/assets/batch`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Assets', 'CheckTemplates', 'Tasks'],
      }),
      listCheckTemplates: build.query<ListCheckTemplatesApiResponse, ListCheckTemplatesApiArg>({
        query: queryArg => ({
          url: `/check-templates`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            parkId: queryArg.parkId,
            moduleKey: queryArg.moduleKey,
          },
        }),
        providesTags: ['CheckTemplates', 'Assets'],
      }),
      createCheckTemplate: build.mutation<
        CreateCheckTemplateApiResponse,
        CreateCheckTemplateApiArg
      >({
        query: queryArg => ({ url: `/check-templates`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['CheckTemplates', 'Tasks'],
      }),
      getCheckTemplate: build.query<GetCheckTemplateApiResponse, GetCheckTemplateApiArg>({
        query: queryArg => ({ url: `/check-templates/${queryArg.id}` }),
        providesTags: ['CheckTemplates'],
      }),
      updateCheckTemplate: build.mutation<
        UpdateCheckTemplateApiResponse,
        UpdateCheckTemplateApiArg
      >({
        query: queryArg => ({
          url: `/check-templates/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['CheckTemplates', 'Tasks'],
      }),
      deleteCheckTemplate: build.mutation<
        DeleteCheckTemplateApiResponse,
        DeleteCheckTemplateApiArg
      >({
        query: queryArg => ({ url: `/check-templates/${queryArg.id}`, method: 'DELETE' }),
        invalidatesTags: ['CheckTemplates', 'Tasks'],
      }),
      listClosedPeriods: build.query<ListClosedPeriodsApiResponse, ListClosedPeriodsApiArg>({
        query: queryArg => ({
          url: `/closed-periods`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            parkId: queryArg.parkId,
          },
        }),
        providesTags: ['ClosedPeriods'],
      }),
      createClosedPeriod: build.mutation<CreateClosedPeriodApiResponse, CreateClosedPeriodApiArg>({
        query: queryArg => ({ url: `/closed-periods`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['ClosedPeriods', 'CheckTemplates', 'Tasks'],
      }),
      updateClosedPeriod: build.mutation<UpdateClosedPeriodApiResponse, UpdateClosedPeriodApiArg>({
        query: queryArg => ({
          url: `/closed-periods/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['ClosedPeriods', 'CheckTemplates', 'Tasks'],
      }),
      deleteClosedPeriod: build.mutation<DeleteClosedPeriodApiResponse, DeleteClosedPeriodApiArg>({
        query: queryArg => ({ url: `/closed-periods/${queryArg.id}`, method: 'DELETE' }),
        invalidatesTags: ['ClosedPeriods', 'CheckTemplates', 'Tasks'],
      }),
      listStarterSummaries: build.query<
        ListStarterSummariesApiResponse,
        ListStarterSummariesApiArg
      >({
        query: () => ({ url: `/starter-summaries` }),
        providesTags: ['StarterLibrary'],
      }),
      listStarterTemplates: build.query<
        ListStarterTemplatesApiResponse,
        ListStarterTemplatesApiArg
      >({
        query: queryArg => ({
          url: `/starter-templates`,
          params: {
            moduleKey: queryArg.moduleKey,
          },
        }),
        providesTags: ['StarterLibrary'],
      }),
      listStarterKeys: build.query<ListStarterKeysApiResponse, ListStarterKeysApiArg>({
        query: queryArg => ({ url: `/parks/${queryArg.id}/starter-keys` }),
        providesTags: ['CheckTemplates'],
      }),
      getParkSetup: build.query<GetParkSetupApiResponse, GetParkSetupApiArg>({
        query: queryArg => ({ url: `/parks/${queryArg.id}/setup` }),
        providesTags: ['StarterLibrary', 'CheckTemplates', 'Assets', 'Parks'],
      }),
      applyParkSetup: build.mutation<ApplyParkSetupApiResponse, ApplyParkSetupApiArg>({
        query: queryArg => ({
          url: `/parks/${queryArg.id}/setup`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['CheckTemplates', 'Assets', 'Tasks'],
      }),
      getParkWork: build.query<GetParkWorkApiResponse, GetParkWorkApiArg>({
        query: queryArg => ({
          url: `/park-work`,
          params: {
            parkId: queryArg.parkId,
            syncToken: queryArg.syncToken,
          },
        }),
        providesTags: ['Tasks', 'CheckTemplates', 'ClosedPeriods', 'Assets', 'Members', 'Parks'],
      }),
      listParkProgress: build.query<ListParkProgressApiResponse, ListParkProgressApiArg>({
        query: () => ({ url: `/park-progress` }),
        providesTags: ['Tasks', 'Parks'],
      }),
      listTasks: build.query<ListTasksApiResponse, ListTasksApiArg>({
        query: queryArg => ({
          url: `/tasks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            parkId: queryArg.parkId,
            moduleKey: queryArg.moduleKey,
            templateId: queryArg.templateId,
            assetId: queryArg.assetId,
            assigneeId: queryArg.assigneeId,
            status: queryArg.status,
            filter: queryArg.filter,
            search: queryArg.search,
            includeCount: queryArg.includeCount,
          },
        }),
        providesTags: ['Tasks'],
      }),
      createTask: build.mutation<CreateTaskApiResponse, CreateTaskApiArg>({
        query: queryArg => ({ url: `/tasks`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Tasks'],
      }),
      getTask: build.query<GetTaskApiResponse, GetTaskApiArg>({
        query: queryArg => ({ url: `/tasks/${queryArg.id}` }),
        providesTags: ['Tasks'],
      }),
      updateTask: build.mutation<UpdateTaskApiResponse, UpdateTaskApiArg>({
        query: queryArg => ({ url: `/tasks/${queryArg.id}`, method: 'PATCH', body: queryArg.body }),
        invalidatesTags: ['Tasks'],
      }),
      deleteTask: build.mutation<DeleteTaskApiResponse, DeleteTaskApiArg>({
        query: queryArg => ({ url: `/tasks/${queryArg.id}`, method: 'DELETE' }),
        invalidatesTags: ['Tasks'],
      }),
      skipTask: build.mutation<SkipTaskApiResponse, SkipTaskApiArg>({
        query: queryArg => ({
          url: `/tasks/${queryArg.id}/skip`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Tasks'],
      }),
      skipTasks: build.mutation<SkipTasksApiResponse, SkipTasksApiArg>({
        query: queryArg => ({ url: `/tasks/skip`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Tasks'],
      }),
      listCheckRecords: build.query<ListCheckRecordsApiResponse, ListCheckRecordsApiArg>({
        query: queryArg => ({
          url: `/check-records`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            parkId: queryArg.parkId,
            moduleKey: queryArg.moduleKey,
            assetId: queryArg.assetId,
            isFailedOnly: queryArg.isFailedOnly,
            dayCount: queryArg.dayCount,
          },
        }),
        providesTags: ['CheckRecords', 'Jobs'],
      }),
      createCheckRecord: build.mutation<CreateCheckRecordApiResponse, CreateCheckRecordApiArg>({
        query: queryArg => ({ url: `/check-records`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['CheckRecords', 'Tasks'],
      }),
      getCheckRecord: build.query<GetCheckRecordApiResponse, GetCheckRecordApiArg>({
        query: queryArg => ({ url: `/check-records/${queryArg.id}` }),
        providesTags: ['CheckRecords', 'Jobs'],
      }),
      deleteCheckRecord: build.mutation<DeleteCheckRecordApiResponse, DeleteCheckRecordApiArg>({
        query: queryArg => ({ url: `/check-records/${queryArg.id}`, method: 'DELETE' }),
        invalidatesTags: ['CheckRecords', 'Tasks'],
      }),
      listReadings: build.query<ListReadingsApiResponse, ListReadingsApiArg>({
        query: queryArg => ({
          url: `/readings`,
          params: {
            parkId: queryArg.parkId,
            moduleKey: queryArg.moduleKey,
            assetId: queryArg.assetId,
            dayCount: queryArg.dayCount,
          },
        }),
        providesTags: ['CheckRecords'],
      }),
      listIncidents: build.query<ListIncidentsApiResponse, ListIncidentsApiArg>({
        query: queryArg => ({
          url: `/incidents`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            parkId: queryArg.parkId,
            status: queryArg.status,
            isOpen: queryArg.isOpen,
            isParkDeleted: queryArg.isParkDeleted,
            type: queryArg['type'],
            severity: queryArg.severity,
            riddor: queryArg.riddor,
            search: queryArg.search,
          },
        }),
        providesTags: ['Incidents', 'Parks'],
      }),
      createIncident: build.mutation<CreateIncidentApiResponse, CreateIncidentApiArg>({
        query: queryArg => ({
          url: `/incidents`,
          method: 'POST',
          body: queryArg.createIncidentBody,
        }),
        invalidatesTags: ['Incidents'],
      }),
      getIncident: build.query<GetIncidentApiResponse, GetIncidentApiArg>({
        query: queryArg => ({ url: `/incidents/${queryArg.id}` }),
        providesTags: ['Incidents'],
      }),
      updateIncident: build.mutation<UpdateIncidentApiResponse, UpdateIncidentApiArg>({
        query: queryArg => ({
          url: `/incidents/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.updateIncidentBody,
        }),
        invalidatesTags: ['Incidents'],
      }),
      deleteIncident: build.mutation<DeleteIncidentApiResponse, DeleteIncidentApiArg>({
        query: queryArg => ({ url: `/incidents/${queryArg.id}`, method: 'DELETE' }),
        invalidatesTags: ['Incidents'],
      }),
      listMaintenanceJobs: build.query<ListMaintenanceJobsApiResponse, ListMaintenanceJobsApiArg>({
        query: queryArg => ({
          url: `/maintenance-jobs`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            parkId: queryArg.parkId,
            status: queryArg.status,
            isOpen: queryArg.isOpen,
            priority: queryArg.priority,
            moduleKey: queryArg.moduleKey,
            assigneeId: queryArg.assigneeId,
            assetId: queryArg.assetId,
            sourceRecordId: queryArg.sourceRecordId,
            sourceIncidentId: queryArg.sourceIncidentId,
            search: queryArg.search,
          },
        }),
        providesTags: ['Jobs', 'Members'],
      }),
      createMaintenanceJob: build.mutation<
        CreateMaintenanceJobApiResponse,
        CreateMaintenanceJobApiArg
      >({
        query: queryArg => ({
          url: `/maintenance-jobs`,
          method: 'POST',
          body: queryArg.createMaintenanceJobBody,
        }),
        invalidatesTags: ['Jobs'],
      }),
      getMaintenanceJob: build.query<GetMaintenanceJobApiResponse, GetMaintenanceJobApiArg>({
        query: queryArg => ({ url: `/maintenance-jobs/${queryArg.id}` }),
        providesTags: ['Jobs', 'Members'],
      }),
      updateMaintenanceJob: build.mutation<
        UpdateMaintenanceJobApiResponse,
        UpdateMaintenanceJobApiArg
      >({
        query: queryArg => ({
          url: `/maintenance-jobs/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.updateMaintenanceJobBody,
        }),
        invalidatesTags: ['Jobs'],
      }),
      deleteMaintenanceJob: build.mutation<
        DeleteMaintenanceJobApiResponse,
        DeleteMaintenanceJobApiArg
      >({
        query: queryArg => ({ url: `/maintenance-jobs/${queryArg.id}`, method: 'DELETE' }),
        invalidatesTags: ['Jobs'],
      }),
      listComments: build.query<ListCommentsApiResponse, ListCommentsApiArg>({
        query: queryArg => ({
          url: `/comments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            parentType: queryArg.parentType,
            parentId: queryArg.parentId,
          },
        }),
        providesTags: ['Comments'],
      }),
      createComment: build.mutation<CreateCommentApiResponse, CreateCommentApiArg>({
        query: queryArg => ({ url: `/comments`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Comments'],
      }),
      updateComment: build.mutation<UpdateCommentApiResponse, UpdateCommentApiArg>({
        query: queryArg => ({
          url: `/comments/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Comments'],
      }),
      deleteComment: build.mutation<DeleteCommentApiResponse, DeleteCommentApiArg>({
        query: queryArg => ({ url: `/comments/${queryArg.id}`, method: 'DELETE' }),
        invalidatesTags: ['Comments'],
      }),
      listDocuments: build.query<ListDocumentsApiResponse, ListDocumentsApiArg>({
        query: queryArg => ({
          url: `/documents`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            parkId: queryArg.parkId,
            moduleKey: queryArg.moduleKey,
            assetId: queryArg.assetId,
            category: queryArg.category,
            expiryStatus: queryArg.expiryStatus,
            search: queryArg.search,
          },
        }),
        providesTags: ['Documents', 'Assets'],
      }),
      createDocument: build.mutation<CreateDocumentApiResponse, CreateDocumentApiArg>({
        query: queryArg => ({ url: `/documents`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Documents', 'Notifications'],
      }),
      listDocumentCoverage: build.query<
        ListDocumentCoverageApiResponse,
        ListDocumentCoverageApiArg
      >({
        query: queryArg => ({
          url: `/document-coverage`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            parkId: queryArg.parkId,
            moduleKey: queryArg.moduleKey,
          },
        }),
        providesTags: ['Documents', 'Assets'],
      }),
      getDocument: build.query<GetDocumentApiResponse, GetDocumentApiArg>({
        query: queryArg => ({ url: `/documents/${queryArg.id}` }),
        providesTags: ['Documents'],
      }),
      updateDocument: build.mutation<UpdateDocumentApiResponse, UpdateDocumentApiArg>({
        query: queryArg => ({
          url: `/documents/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Documents', 'Notifications'],
      }),
      deleteDocument: build.mutation<DeleteDocumentApiResponse, DeleteDocumentApiArg>({
        query: queryArg => ({
          url: `/documents/${queryArg.id}`,
          method: 'DELETE',
          params: {
            allVersions: queryArg.allVersions,
          },
        }),
        invalidatesTags: ['Documents'],
      }),
      renewDocument: build.mutation<RenewDocumentApiResponse, RenewDocumentApiArg>({
        query: queryArg => ({
          url: `/documents/${queryArg.id}/renew`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Documents', 'Notifications'],
      }),
      listRiskAssessments: build.query<ListRiskAssessmentsApiResponse, ListRiskAssessmentsApiArg>({
        query: queryArg => ({
          url: `/risk-assessments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            parkId: queryArg.parkId,
            status: queryArg.status,
            reviewStatus: queryArg.reviewStatus,
            search: queryArg.search,
          },
        }),
        providesTags: ['RiskAssessments'],
      }),
      createRiskAssessment: build.mutation<
        CreateRiskAssessmentApiResponse,
        CreateRiskAssessmentApiArg
      >({
        query: queryArg => ({ url: `/risk-assessments`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['RiskAssessments'],
      }),
      getRiskAssessment: build.query<GetRiskAssessmentApiResponse, GetRiskAssessmentApiArg>({
        query: queryArg => ({
          url: `/risk-assessments/${queryArg.id}`,
          params: {
            version: queryArg.version,
          },
        }),
        providesTags: ['RiskAssessments'],
      }),
      updateRiskAssessment: build.mutation<
        UpdateRiskAssessmentApiResponse,
        UpdateRiskAssessmentApiArg
      >({
        query: queryArg => ({
          url: `/risk-assessments/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['RiskAssessments'],
      }),
      deleteRiskAssessment: build.mutation<
        DeleteRiskAssessmentApiResponse,
        DeleteRiskAssessmentApiArg
      >({
        query: queryArg => ({ url: `/risk-assessments/${queryArg.id}`, method: 'DELETE' }),
        invalidatesTags: ['RiskAssessments'],
      }),
      discardRiskAssessmentDraft: build.mutation<
        DiscardRiskAssessmentDraftApiResponse,
        DiscardRiskAssessmentDraftApiArg
      >({
        query: queryArg => ({ url: `/risk-assessments/${queryArg.id}/draft`, method: 'DELETE' }),
        invalidatesTags: ['RiskAssessments'],
      }),
      listTrainingRecords: build.query<ListTrainingRecordsApiResponse, ListTrainingRecordsApiArg>({
        query: queryArg => ({
          url: `/training-records`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            parkId: queryArg.parkId,
            memberId: queryArg.memberId,
            expiryStatus: queryArg.expiryStatus,
            search: queryArg.search,
          },
        }),
        providesTags: ['Training', 'Members'],
      }),
      createTrainingRecord: build.mutation<
        CreateTrainingRecordApiResponse,
        CreateTrainingRecordApiArg
      >({
        query: queryArg => ({ url: `/training-records`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Training', 'Documents', 'Notifications'],
      }),
      listTrainees: build.query<ListTraineesApiResponse, ListTraineesApiArg>({
        query: queryArg => ({
          url: `/trainees`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            parkId: queryArg.parkId,
            memberId: queryArg.memberId,
            search: queryArg.search,
          },
        }),
        providesTags: ['Training', 'Members'],
      }),
      listTraineeNames: build.query<ListTraineeNamesApiResponse, ListTraineeNamesApiArg>({
        query: queryArg => ({
          url: `/trainee-names`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            parkId: queryArg.parkId,
          },
        }),
        providesTags: ['Members'],
      }),
      getTrainingRecord: build.query<GetTrainingRecordApiResponse, GetTrainingRecordApiArg>({
        query: queryArg => ({ url: `/training-records/${queryArg.id}` }),
        providesTags: ['Training'],
      }),
      updateTrainingRecord: build.mutation<
        UpdateTrainingRecordApiResponse,
        UpdateTrainingRecordApiArg
      >({
        query: queryArg => ({
          url: `/training-records/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Training', 'Documents', 'Notifications'],
      }),
      deleteTrainingRecord: build.mutation<
        DeleteTrainingRecordApiResponse,
        DeleteTrainingRecordApiArg
      >({
        query: queryArg => ({ url: `/training-records/${queryArg.id}`, method: 'DELETE' }),
        invalidatesTags: ['Training', 'Documents'],
      }),
      createTrainingBatch: build.mutation<
        CreateTrainingBatchApiResponse,
        CreateTrainingBatchApiArg
      >({
        query: queryArg => ({
          url: `/training-records/batch`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Training', 'Notifications'],
      }),
      listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
        query: queryArg => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Notifications'],
      }),
      updateNotification: build.mutation<UpdateNotificationApiResponse, UpdateNotificationApiArg>({
        query: queryArg => ({
          url: `/notifications/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Notifications'],
      }),
      markNotificationsRead: build.mutation<
        MarkNotificationsReadApiResponse,
        MarkNotificationsReadApiArg
      >({
        query: queryArg => ({ url: `/notifications/read`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Notifications'],
      }),
      listSupportTickets: build.query<ListSupportTicketsApiResponse, ListSupportTicketsApiArg>({
        query: queryArg => ({
          url: `/support-tickets`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Support', 'Notifications'],
      }),
      createSupportTicket: build.mutation<
        CreateSupportTicketApiResponse,
        CreateSupportTicketApiArg
      >({
        query: queryArg => ({ url: `/support-tickets`, method: 'POST', body: queryArg.body }),
        invalidatesTags: ['Support'],
      }),
      getSupportTicket: build.query<GetSupportTicketApiResponse, GetSupportTicketApiArg>({
        query: queryArg => ({ url: `/support-tickets/${queryArg.id}` }),
        providesTags: ['Support', 'Notifications'],
      }),
      updateSupportTicket: build.mutation<
        UpdateSupportTicketApiResponse,
        UpdateSupportTicketApiArg
      >({
        query: queryArg => ({
          url: `/support-tickets/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Support'],
      }),
      createSupportMessage: build.mutation<
        CreateSupportMessageApiResponse,
        CreateSupportMessageApiArg
      >({
        query: queryArg => ({
          url: `/support-tickets/${queryArg.id}/messages`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Support'],
      }),
      getComplianceReport: build.query<GetComplianceReportApiResponse, GetComplianceReportApiArg>({
        query: queryArg => ({
          url: `/reports/compliance`,
          params: {
            parkId: queryArg.parkId,
            startsOn: queryArg.startsOn,
            endsOn: queryArg.endsOn,
            moduleKey: queryArg.moduleKey,
            assetId: queryArg.assetId,
          },
        }),
        providesTags: ['Reports'],
      }),
      getIncidentReport: build.query<GetIncidentReportApiResponse, GetIncidentReportApiArg>({
        query: queryArg => ({ url: `/reports/incidents/${queryArg.id}` }),
        providesTags: ['Reports'],
      }),
      getRiskAssessmentReport: build.query<
        GetRiskAssessmentReportApiResponse,
        GetRiskAssessmentReportApiArg
      >({
        query: queryArg => ({ url: `/reports/risk-assessments/${queryArg.id}` }),
        providesTags: ['Reports'],
      }),
      getCsvExport: build.query<GetCsvExportApiResponse, GetCsvExportApiArg>({
        query: queryArg => ({
          url: `/exports/${queryArg.dataset}`,
          params: {
            parkId: queryArg.parkId,
            startsOn: queryArg.startsOn,
            endsOn: queryArg.endsOn,
            moduleKey: queryArg.moduleKey,
            assetId: queryArg.assetId,
          },
        }),
        providesTags: ['Reports'],
      }),
      listAuditEvents: build.query<ListAuditEventsApiResponse, ListAuditEventsApiArg>({
        query: queryArg => ({
          url: `/audit-events`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            parkId: queryArg.parkId,
            actorId: queryArg.actorId,
            action: queryArg.action,
          },
        }),
        providesTags: ['Audit'],
      }),
      listAuditActors: build.query<ListAuditActorsApiResponse, ListAuditActorsApiArg>({
        query: queryArg => ({
          url: `/audit-actors`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search: queryArg.search,
          },
        }),
        providesTags: ['Audit', 'Members'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 Success */ {
  status: string;
};
export type GetHealthApiArg = void;
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  body: {
    email: string;
  };
};
export type VerifyCodeApiResponse = /** status 200 Success */ {
  token: string;
  userId: string;
};
export type VerifyCodeApiArg = {
  body: {
    email: string;
    code: string;
  };
};
export type DeleteSessionApiResponse = unknown;
export type DeleteSessionApiArg = void;
export type GetMeApiResponse = /** status 200 Success */ Me;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 Success */ Me;
export type UpdateMeApiArg = {
  body: {
    displayName?: string;
    isWelcomePending?: boolean;
    wantsSummaryEmail?: boolean;
  };
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type LeaveOrganisationApiResponse = unknown;
export type LeaveOrganisationApiArg = void;
export type CreateOrganisationApiResponse = /** status 201 Success */ {
  id: string;
  name: string;
  createdAt: string;
  parks: Park[];
};
export type CreateOrganisationApiArg = {
  body: {
    name: string;
    displayName: string;
    park: {
      name: string;
      postcode: string;
    };
  };
};
export type UpdateOrganisationApiResponse = /** status 200 Success */ Organisation;
export type UpdateOrganisationApiArg = {
  id: string;
  body: {
    name: string;
  };
};
export type ListParksApiResponse = /** status 200 Success */ {
  items: Park[];
  nextCursor: string | null;
};
export type ListParksApiArg = void;
export type CreateParkApiResponse = /** status 200 Success */ Park | /** status 201 Success */ Park;
export type CreateParkApiArg = {
  body: {
    name: string;
    postcode: string;
    clientId?: string;
  };
};
export type GetParkApiResponse = /** status 200 Success */ Park;
export type GetParkApiArg = {
  id: string;
};
export type UpdateParkApiResponse = /** status 200 Success */ Park;
export type UpdateParkApiArg = {
  id: string;
  body: {
    name?: string;
    postcode?: string;
    enabledModules?: ModuleKey[];
  };
};
export type DeleteParkApiResponse = unknown;
export type DeleteParkApiArg = {
  id: string;
  /** The name of the park, as confirmation */
  name: string;
};
export type ListMembersApiResponse = /** status 200 Success */ {
  items: Member[];
  nextCursor: string | null;
  /** Matching active members on this page and later ones */
  activeCount: number;
};
export type ListMembersApiArg = {
  cursor?: string;
  /** Defaults to 20, or with parkId to the whole team of that park */
  limit?: number;
  role?: Role;
  search?: string;
  /** Keeps the members who can access this park */
  parkId?: string;
  /** Defaults to active, plus invited for an admin who gives no parkId */
  status?: 'invited' | 'active' | 'removed';
};
export type InviteMemberApiResponse = /** status 201 Success */ Member;
export type InviteMemberApiArg = {
  body: {
    email: string;
    displayName?: string;
    role: Role;
    parkIds?: string[];
  };
};
export type GetMemberApiResponse = /** status 200 Success */ Member;
export type GetMemberApiArg = {
  id: string;
};
export type UpdateMemberApiResponse = /** status 200 Success */ Member;
export type UpdateMemberApiArg = {
  id: string;
  body: {
    displayName?: string;
    role?: Role;
    parkIds?: string[];
  };
};
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = {
  id: string;
};
export type ResendInvitationApiResponse = /** status 200 Success */ Member;
export type ResendInvitationApiArg = {
  id: string;
};
export type UploadFileApiResponse =
  /** status 200 Success */ UploadedFile | /** status 201 Success */ UploadedFile;
export type UploadFileApiArg = {
  body: {
    parkId: string;
    /** Repeating it returns the first upload. */
    clientId?: string;
    file: Blob;
  };
};
export type GetDashboardApiResponse = /** status 200 Success */ Dashboard;
export type GetDashboardApiArg = {
  parkId?: string;
};
export type GetComplianceApiResponse = /** status 200 Success */ ComplianceBreakdown;
export type GetComplianceApiArg = {
  parkId?: string;
};
export type ListModulesApiResponse = /** status 200 Success */ {
  items: ModuleSummary[];
  nextCursor: string | null;
};
export type ListModulesApiArg = {
  parkId?: string;
};
export type ListAssetsApiResponse = /** status 200 Success */ {
  items: Asset[];
  nextCursor: string | null;
};
export type ListAssetsApiArg = {
  cursor?: string;
  limit?: number;
  parkId?: string;
  moduleKey?: ModuleKey;
  active?: boolean;
};
export type CreateAssetApiResponse = /** status 201 Success */ Asset;
export type CreateAssetApiArg = {
  body: {
    parkId: string;
    moduleKey: ModuleKey;
    name: string;
    type: string;
    locationNote?: string;
    photoId?: string | null;
    active?: boolean;
    /** The check templates of its module that should list the asset in `assetIds`. */
    templateIds?: string[];
  };
};
export type GetAssetApiResponse = /** status 200 Success */ Asset;
export type GetAssetApiArg = {
  id: string;
};
export type UpdateAssetApiResponse = /** status 200 Success */ Asset;
export type UpdateAssetApiArg = {
  id: string;
  body: {
    name?: string;
    type?: string;
    locationNote?: string;
    photoId?: string | null;
    active?: boolean;
    /** The check templates of its module that should list the asset in `assetIds`. */
    templateIds?: string[];
  };
};
export type DeleteAssetApiResponse = unknown;
export type DeleteAssetApiArg = {
  id: string;
};
export type CreateAssetBatchApiResponse = /** status 201 Success */ {
  /** Every asset in the range, new or existing. */
  items: Asset[];
  createdCount: number;
};
export type CreateAssetBatchApiArg = {
  body: {
    parkId: string;
    moduleKey: ModuleKey;
    type: string;
    locationNote?: string;
    /** The check templates of its module that should list the asset in `assetIds`. */
    templateIds?: string[];
    namePrefix: string;
    firstNumber: number;
    lastNumber: number;
  };
};
export type ListCheckTemplatesApiResponse = /** status 200 Success */ {
  items: CheckTemplate[];
  nextCursor: string | null;
};
export type ListCheckTemplatesApiArg = {
  cursor?: string;
  limit?: number;
  parkId?: string;
  moduleKey?: ModuleKey;
};
export type CreateCheckTemplateApiResponse = /** status 201 Success */ CheckTemplate;
export type CreateCheckTemplateApiArg = {
  body: {
    title: string;
    items: {
      id?: string;
      label: string;
      kind: CheckItemKind;
      min?: number | null;
      max?: number | null;
      unit?: string | null;
      guidance?: string | null;
      allowNotApplicable?: boolean;
      expectedValue?: boolean;
    }[];
    recurrence: Recurrence;
    recurrenceInterval?: number;
    dueTimes?: string[];
    /** Shorthand for `dueTimes` with one entry. */
    dueTime?: string;
    assetIds?: string[];
    /** Shorthand for `assetIds` with at most one entry. */
    assetId?: string | null;
    startsOn?: string;
    defaultAssigneeId?: string | null;
    runsDuringClosedPeriod?: boolean;
    active?: boolean;
    parkId: string;
    moduleKey: ModuleKey;
    starterKey?: string | null;
  };
};
export type GetCheckTemplateApiResponse = /** status 200 Success */ CheckTemplate;
export type GetCheckTemplateApiArg = {
  id: string;
};
export type UpdateCheckTemplateApiResponse = /** status 200 Success */ CheckTemplate;
export type UpdateCheckTemplateApiArg = {
  id: string;
  body: {
    title?: string;
    items?: {
      id?: string;
      label: string;
      kind: CheckItemKind;
      min?: number | null;
      max?: number | null;
      unit?: string | null;
      guidance?: string | null;
      allowNotApplicable?: boolean;
      expectedValue?: boolean;
    }[];
    recurrence?: Recurrence;
    recurrenceInterval?: number;
    dueTimes?: string[];
    /** Shorthand for `dueTimes` with one entry. */
    dueTime?: string;
    assetIds?: string[];
    /** Shorthand for `assetIds` with at most one entry. */
    assetId?: string | null;
    startsOn?: string;
    defaultAssigneeId?: string | null;
    runsDuringClosedPeriod?: boolean;
    active?: boolean;
  };
};
export type DeleteCheckTemplateApiResponse = unknown;
export type DeleteCheckTemplateApiArg = {
  id: string;
};
export type ListClosedPeriodsApiResponse = /** status 200 Success */ {
  items: ClosedPeriod[];
  nextCursor: string | null;
};
export type ListClosedPeriodsApiArg = {
  cursor?: string;
  limit?: number;
  parkId?: string;
};
export type CreateClosedPeriodApiResponse = /** status 201 Success */ ClosedPeriod;
export type CreateClosedPeriodApiArg = {
  body: {
    startsOn: string;
    endsOn: string;
    note?: string;
    parkId: string;
  };
};
export type UpdateClosedPeriodApiResponse = /** status 200 Success */ ClosedPeriod;
export type UpdateClosedPeriodApiArg = {
  id: string;
  body: {
    startsOn?: string;
    endsOn?: string;
    note?: string;
  };
};
export type DeleteClosedPeriodApiResponse = unknown;
export type DeleteClosedPeriodApiArg = {
  id: string;
};
export type ListStarterSummariesApiResponse = /** status 200 Success */ {
  items: StarterSummary[];
  nextCursor: string | null;
};
export type ListStarterSummariesApiArg = void;
export type ListStarterTemplatesApiResponse = /** status 200 Success */ {
  items: StarterTemplate[];
  nextCursor: string | null;
};
export type ListStarterTemplatesApiArg = {
  moduleKey?: ModuleKey;
};
export type ListStarterKeysApiResponse = /** status 200 Success */ {
  starterKeys: string[];
};
export type ListStarterKeysApiArg = {
  id: string;
};
export type GetParkSetupApiResponse = /** status 200 Success */ {
  facilities: SetupFacility[];
};
export type GetParkSetupApiArg = {
  id: string;
};
export type ApplyParkSetupApiResponse = /** status 200 Success */ ParkSetupResult;
export type ApplyParkSetupApiArg = {
  id: string;
  body: {
    facilities: {
      key: string;
      /** The total that the park has, including assets that already exist. */
      assetCount?: number;
    }[];
    excludedStarterKeys?: string[];
    startsOn?: string;
  };
};
export type GetParkWorkApiResponse = /** status 200 Success */ ParkWorkUpdate;
export type GetParkWorkApiArg = {
  parkId: string;
  syncToken?: string;
};
export type ListParkProgressApiResponse = /** status 200 Success */ {
  items: ParkProgress[];
  nextCursor: string | null;
};
export type ListParkProgressApiArg = void;
export type ListTasksApiResponse = /** status 200 Success */ {
  items: Task[];
  nextCursor: string | null;
  totalCount?: number;
};
export type ListTasksApiArg = {
  cursor?: string;
  limit?: number;
  parkId?: string;
  moduleKey?: ModuleKey;
  templateId?: string;
  assetId?: string;
  assigneeId?: string;
  status?: 'open' | 'done' | 'overdue' | 'skipped';
  filter?: TaskFilter;
  /** A search needs one of these filters: today, dueToday, overdue, missed. */
  search?: string;
  includeCount?: boolean;
};
export type CreateTaskApiResponse = /** status 201 Success */ Task;
export type CreateTaskApiArg = {
  body: {
    parkId: string;
    moduleKey: ModuleKey;
    title: string;
    dueAt: string;
    assetId?: string | null;
    assigneeId?: string | null;
  };
};
export type GetTaskApiResponse = /** status 200 Success */ {
  id: string;
  parkId: string;
  moduleKey: ModuleKey;
  templateId: string | null;
  templateVersion: number | null;
  assetId: string | null;
  assetName: string | null;
  title: string;
  availableAt: string;
  dueAt: string;
  assigneeId: string | null;
  assigneeName: string | null;
  status: 'open' | 'done' | 'overdue' | 'skipped' | 'removed';
  completedRecordId: string | null;
  completedAt: string | null;
  completedByName: string | null;
  hasFailed: boolean;
  skipReason: string | null;
  skippedByName: string | null;
  skippedAt: string | null;
  items: CheckItem[];
};
export type GetTaskApiArg = {
  id: string;
};
export type UpdateTaskApiResponse = /** status 200 Success */ Task;
export type UpdateTaskApiArg = {
  id: string;
  body: {
    moduleKey?: ModuleKey;
    title?: string;
    dueAt?: string;
    assetId?: string | null;
    assigneeId?: string | null;
  };
};
export type DeleteTaskApiResponse = unknown;
export type DeleteTaskApiArg = {
  id: string;
};
export type SkipTaskApiResponse = /** status 200 Success */ {
  id: string;
  parkId: string;
  moduleKey: ModuleKey;
  templateId: string | null;
  templateVersion: number | null;
  assetId: string | null;
  assetName: string | null;
  title: string;
  availableAt: string;
  dueAt: string;
  assigneeId: string | null;
  assigneeName: string | null;
  status: 'open' | 'done' | 'overdue' | 'skipped' | 'removed';
  completedRecordId: string | null;
  completedAt: string | null;
  completedByName: string | null;
  hasFailed: boolean;
  skipReason: string | null;
  skippedByName: string | null;
  skippedAt: string | null;
  clientId: string | null;
};
export type SkipTaskApiArg = {
  id: string;
  body: {
    reason: string;
    clientId?: string;
  };
};
export type SkipTasksApiResponse = /** status 200 Success */ {
  /** By this request, so 0 for a repeated `clientId`. */
  skippedCount: number;
  clientId: string | null;
};
export type SkipTasksApiArg = {
  body: {
    reason: string;
    clientId?: string;
    taskIds: string[];
  };
};
export type ListCheckRecordsApiResponse = /** status 200 Success */ {
  items: CheckRecord[];
  nextCursor: string | null;
};
export type ListCheckRecordsApiArg = {
  cursor?: string;
  limit?: number;
  parkId?: string;
  moduleKey?: ModuleKey;
  assetId?: string;
  isFailedOnly?: boolean;
  dayCount?: number;
};
export type CreateCheckRecordApiResponse =
  /** status 200 Success */ CheckRecord | /** status 201 Success */ CheckRecord;
export type CreateCheckRecordApiArg = {
  body: {
    clientId: string;
    taskId?: string;
    templateId?: string;
    assetId?: string;
    templateVersion?: number;
    isExtra?: boolean;
    answers?: CheckAnswerInput[];
    note?: string;
    photoIds?: string[];
    completedAt?: string;
  };
};
export type GetCheckRecordApiResponse = /** status 200 Success */ CheckRecordDetail;
export type GetCheckRecordApiArg = {
  id: string;
};
export type DeleteCheckRecordApiResponse = unknown;
export type DeleteCheckRecordApiArg = {
  id: string;
};
export type ListReadingsApiResponse = /** status 200 Success */ {
  items: ReadingSeries[];
  nextCursor: string | null;
};
export type ListReadingsApiArg = {
  parkId: string;
  moduleKey?: ModuleKey;
  assetId?: string;
  dayCount?: number;
};
export type ListIncidentsApiResponse = /** status 200 Success */ {
  items: Incident[];
  nextCursor: string | null;
};
export type ListIncidentsApiArg = {
  cursor?: string;
  limit?: number;
  parkId?: string;
  status?: IncidentStatus;
  isOpen?: boolean;
  isParkDeleted?: boolean;
  type?: IncidentType;
  severity?: IncidentSeverity;
  riddor?: boolean;
  search?: string;
};
export type CreateIncidentApiResponse =
  /** status 200 Success */ Incident | /** status 201 Success */ Incident;
export type CreateIncidentApiArg = {
  createIncidentBody: CreateIncidentBody;
};
export type GetIncidentApiResponse = /** status 200 Success */ IncidentDetail;
export type GetIncidentApiArg = {
  id: string;
};
export type UpdateIncidentApiResponse = /** status 200 Success */ Incident;
export type UpdateIncidentApiArg = {
  id: string;
  updateIncidentBody: UpdateIncidentBody;
};
export type DeleteIncidentApiResponse = unknown;
export type DeleteIncidentApiArg = {
  id: string;
};
export type ListMaintenanceJobsApiResponse = /** status 200 Success */ {
  items: MaintenanceJob[];
  nextCursor: string | null;
};
export type ListMaintenanceJobsApiArg = {
  cursor?: string;
  limit?: number;
  parkId?: string;
  status?: JobStatus;
  isOpen?: boolean;
  priority?: JobPriority;
  moduleKey?: ModuleKey;
  assigneeId?: string;
  assetId?: string;
  sourceRecordId?: string;
  sourceIncidentId?: string;
  search?: string;
};
export type CreateMaintenanceJobApiResponse =
  /** status 200 Success */ MaintenanceJob | /** status 201 Success */ MaintenanceJob;
export type CreateMaintenanceJobApiArg = {
  createMaintenanceJobBody: CreateMaintenanceJobBody;
};
export type GetMaintenanceJobApiResponse = /** status 200 Success */ MaintenanceJobDetail;
export type GetMaintenanceJobApiArg = {
  id: string;
};
export type UpdateMaintenanceJobApiResponse = /** status 200 Success */ MaintenanceJob;
export type UpdateMaintenanceJobApiArg = {
  id: string;
  updateMaintenanceJobBody: UpdateMaintenanceJobBody;
};
export type DeleteMaintenanceJobApiResponse = unknown;
export type DeleteMaintenanceJobApiArg = {
  id: string;
};
export type ListCommentsApiResponse = /** status 200 Success */ {
  items: Comment[];
  nextCursor: string | null;
};
export type ListCommentsApiArg = {
  cursor?: string;
  limit?: number;
  parentType: CommentParentType;
  parentId: string;
};
export type CreateCommentApiResponse =
  /** status 200 Success */ Comment | /** status 201 Success */ Comment;
export type CreateCommentApiArg = {
  body: {
    body: string;
    /** The ids of the members to notify. */
    mentionIds?: string[];
    parentType: CommentParentType;
    parentId: string;
    clientId?: string;
  };
};
export type UpdateCommentApiResponse = /** status 200 Success */ Comment;
export type UpdateCommentApiArg = {
  id: string;
  body: {
    body: string;
    /** The ids of the members to notify. */
    mentionIds?: string[];
  };
};
export type DeleteCommentApiResponse = unknown;
export type DeleteCommentApiArg = {
  id: string;
};
export type ListDocumentsApiResponse = /** status 200 Success */ {
  items: Document[];
  nextCursor: string | null;
  counts?: ExpiryCounts;
};
export type ListDocumentsApiArg = {
  cursor?: string;
  limit?: number;
  parkId?: string;
  moduleKey?: ModuleKey;
  assetId?: string;
  category?: DocumentCategory;
  /** `expiring` is today or within the next 30 days. */
  expiryStatus?: ExpiryStatus;
  search?: string;
};
export type CreateDocumentApiResponse =
  /** status 200 Success */ Document | /** status 201 Success */ Document;
export type CreateDocumentApiArg = {
  body: {
    parkId: string;
    moduleKey: ModuleKey;
    assetId?: string | null;
    title: string;
    category: DocumentCategory;
    fileId: string;
    issuedOn: string;
    expiresOn?: string | null;
  };
};
export type ListDocumentCoverageApiResponse = /** status 200 Success */ {
  items: AssetCoverage[];
  nextCursor: string | null;
  counts: {
    expired: number;
    expiring: number;
    valid: number;
    missing: number;
  };
};
export type ListDocumentCoverageApiArg = {
  cursor?: string;
  limit?: number;
  parkId: string;
  moduleKey: ModuleKey;
};
export type GetDocumentApiResponse = /** status 200 Success */ DocumentDetail;
export type GetDocumentApiArg = {
  id: string;
};
export type UpdateDocumentApiResponse = /** status 200 Success */ Document;
export type UpdateDocumentApiArg = {
  id: string;
  body: {
    moduleKey?: ModuleKey;
    assetId?: string | null;
    title?: string;
    category?: DocumentCategory;
    fileId?: string;
    issuedOn?: string;
    expiresOn?: string | null;
  };
};
export type DeleteDocumentApiResponse = unknown;
export type DeleteDocumentApiArg = {
  id: string;
  allVersions?: boolean;
};
export type RenewDocumentApiResponse =
  /** status 200 Success */ Document | /** status 201 Success */ Document;
export type RenewDocumentApiArg = {
  id: string;
  body: {
    title?: string;
    fileId: string;
    issuedOn: string;
    expiresOn?: string | null;
  };
};
export type ListRiskAssessmentsApiResponse = /** status 200 Success */ {
  items: RiskAssessmentSummary[];
  nextCursor: string | null;
  /** Covers the parks, whatever the other filters are */
  counts: {
    overdueCount: number;
    dueSoonCount: number;
    draftCount: number;
  };
};
export type ListRiskAssessmentsApiArg = {
  cursor?: string;
  limit?: number;
  parkId?: string;
  status?: 'draft' | 'approved';
  reviewStatus?: 'overdue' | 'due_soon';
  search?: string;
};
export type CreateRiskAssessmentApiResponse =
  /** status 200 Success */ RiskAssessment | /** status 201 Success */ RiskAssessment;
export type CreateRiskAssessmentApiArg = {
  body: {
    title: string;
    hazards?: {
      hazard: string;
      peopleAtRisk?: string;
      likelihood: number;
      severity: number;
      controls?: string;
      residualLikelihood?: number | null;
      residualSeverity?: number | null;
      residual?: number;
    }[];
    status?: 'draft' | 'approved';
    reviewOn?: string | null;
    clientId?: string;
    parkId: string;
  };
};
export type GetRiskAssessmentApiResponse = /** status 200 Success */ RiskAssessmentDetail;
export type GetRiskAssessmentApiArg = {
  id: string;
  /** Defaults to the latest version for managers and the approved one for staff */
  version?: number;
};
export type UpdateRiskAssessmentApiResponse = /** status 200 Success */ RiskAssessment;
export type UpdateRiskAssessmentApiArg = {
  id: string;
  body: {
    title?: string;
    hazards?: {
      hazard: string;
      peopleAtRisk?: string;
      likelihood: number;
      severity: number;
      controls?: string;
      residualLikelihood?: number | null;
      residualSeverity?: number | null;
      residual?: number;
    }[];
    status?: 'draft' | 'approved';
    reviewOn?: string | null;
  };
};
export type DeleteRiskAssessmentApiResponse = unknown;
export type DeleteRiskAssessmentApiArg = {
  id: string;
};
export type DiscardRiskAssessmentDraftApiResponse = unknown;
export type DiscardRiskAssessmentDraftApiArg = {
  id: string;
};
export type ListTrainingRecordsApiResponse = /** status 200 Success */ {
  items: TrainingRecord[];
  nextCursor: string | null;
  counts?: ExpiryCounts;
};
export type ListTrainingRecordsApiArg = {
  cursor?: string;
  limit?: number;
  parkId?: string;
  memberId?: string;
  /** `expiring` is today or within the next 30 days. */
  expiryStatus?: ExpiryStatus;
  search?: string;
};
export type CreateTrainingRecordApiResponse =
  /** status 200 Success */ TrainingRecord | /** status 201 Success */ TrainingRecord;
export type CreateTrainingRecordApiArg = {
  body: {
    memberId: string;
    course: string;
    completedOn: string;
    expiresOn?: string | null;
    /** An upload to keep as the private certificate. Null removes it. */
    certificateFileId?: string | null;
    /** Instead of an upload: a park’s certificate, which becomes private. */
    documentId?: string | null;
  };
};
export type ListTraineesApiResponse = /** status 200 Success */ {
  items: Trainee[];
  nextCursor: string | null;
  /** The people on all pages. */
  totalCount: number;
  /** Those of them who have no course. */
  untrainedCount: number;
};
export type ListTraineesApiArg = {
  cursor?: string;
  limit?: number;
  parkId?: string;
  memberId?: string;
  search?: string;
};
export type ListTraineeNamesApiResponse = /** status 200 Success */ {
  items: TraineeName[];
  nextCursor: string | null;
};
export type ListTraineeNamesApiArg = {
  cursor?: string;
  limit?: number;
  parkId?: string;
};
export type GetTrainingRecordApiResponse = /** status 200 Success */ TrainingRecord;
export type GetTrainingRecordApiArg = {
  id: string;
};
export type UpdateTrainingRecordApiResponse = /** status 200 Success */ TrainingRecord;
export type UpdateTrainingRecordApiArg = {
  id: string;
  body: {
    course?: string;
    completedOn?: string;
    expiresOn?: string | null;
    /** An upload to keep as the private certificate. Null removes it. */
    certificateFileId?: string | null;
    /** Instead of an upload: a park’s certificate, which becomes private. */
    documentId?: string | null;
  };
};
export type DeleteTrainingRecordApiResponse = unknown;
export type DeleteTrainingRecordApiArg = {
  id: string;
};
export type CreateTrainingBatchApiResponse = /** status 201 Success */ {
  items: TrainingRecord[];
};
export type CreateTrainingBatchApiArg = {
  body: {
    course: string;
    completedOn: string;
    expiresOn?: string | null;
    memberIds: string[];
  };
};
export type ListNotificationsApiResponse = /** status 200 Success */ {
  items: Notification[];
  nextCursor: string | null;
  /** Counting stops at 100. */
  unreadCount: number;
};
export type ListNotificationsApiArg = {
  cursor?: string;
  limit?: number;
};
export type UpdateNotificationApiResponse = /** status 200 Success */ Notification;
export type UpdateNotificationApiArg = {
  id: string;
  body: {
    read: boolean;
  };
};
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  body: {
    /** Marks only the notifications about this record. */
    targetId?: string;
  };
};
export type ListSupportTicketsApiResponse = /** status 200 Success */ {
  items: SupportTicket[];
  nextCursor: string | null;
};
export type ListSupportTicketsApiArg = {
  cursor?: string;
  limit?: number;
};
export type CreateSupportTicketApiResponse =
  /** status 200 Success */ SupportTicket | /** status 201 Success */ SupportTicket;
export type CreateSupportTicketApiArg = {
  body: {
    subject: string;
    message: string;
    device?: SupportDevice;
    clientId?: string;
  };
};
export type GetSupportTicketApiResponse = /** status 200 Success */ SupportTicket;
export type GetSupportTicketApiArg = {
  id: string;
};
export type UpdateSupportTicketApiResponse = /** status 200 Success */ SupportTicket;
export type UpdateSupportTicketApiArg = {
  id: string;
  body: {
    status: 'open' | 'closed';
  };
};
export type CreateSupportMessageApiResponse =
  /** status 200 Success */ SupportTicket | /** status 201 Success */ SupportTicket;
export type CreateSupportMessageApiArg = {
  id: string;
  body: {
    body: string;
    clientId?: string;
  };
};
export type GetComplianceReportApiResponse = /** status 200 Success */ Blob;
export type GetComplianceReportApiArg = {
  parkId: string;
  startsOn: string;
  /** Inclusive. */
  endsOn: string;
  moduleKey?: ModuleKey;
  /** Overrides `moduleKey`: work on an asset can be in any module. */
  assetId?: string;
};
export type GetIncidentReportApiResponse = /** status 200 Success */ Blob;
export type GetIncidentReportApiArg = {
  id: string;
};
export type GetRiskAssessmentReportApiResponse = /** status 200 Success */ Blob;
export type GetRiskAssessmentReportApiArg = {
  id: string;
};
export type GetCsvExportApiResponse = /** status 200 Success */ Blob;
export type GetCsvExportApiArg = {
  dataset: ExportDataset;
  parkId?: string;
  startsOn?: string;
  /** Inclusive. */
  endsOn?: string;
  moduleKey?: ModuleKey;
  /** Overrides `moduleKey`: work on an asset can be in any module. */
  assetId?: string;
};
export type ListAuditEventsApiResponse = /** status 200 Success */ {
  items: AuditEvent[];
  nextCursor: string | null;
};
export type ListAuditEventsApiArg = {
  cursor?: string;
  limit?: number;
  parkId?: string;
  actorId?: string;
  action?:
    | 'created'
    | 'updated'
    | 'deleted'
    | 'completed'
    | 'skipped'
    | 'assigned'
    | 'closed'
    | 'reopened'
    | 'approved'
    | 'renewed'
    | 'invited'
    | 'removed'
    | 'left'
    | 'exported';
};
export type ListAuditActorsApiResponse = /** status 200 Success */ {
  items: AuditActor[];
  nextCursor: string | null;
};
export type ListAuditActorsApiArg = {
  cursor?: string;
  limit?: number;
  search?: string;
};
export type ErrorBody = {
  code:
    | 'malformed_request'
    | 'invalid_code'
    | 'unauthenticated'
    | 'forbidden'
    | 'not_found'
    | 'conflict'
    | 'task_already_completed'
    | 'payload_too_large'
    | 'validation_failed'
    | 'unsupported_file_type'
    | 'file_missing'
    | 'report_too_large'
    | 'address_locked'
    | 'rate_limited'
    | 'internal_error'
    | 'mail_unavailable';
  message: string;
  fieldErrors?: {
    [key: string]: string;
  };
};
export type Role = 'admin' | 'manager' | 'staff';
export type Member = {
  id: string;
  orgId: string;
  userId: string;
  email: string | null;
  displayName: string;
  role: Role;
  parkIds: string[];
  status: 'invited' | 'active' | 'removed';
  isWelcomePending: boolean;
  invitedAt: string | null;
};
export type Organisation = {
  id: string;
  name: string;
  createdAt: string;
};
export type ModuleKey =
  | 'maintenance'
  | 'incidents'
  | 'fire'
  | 'pool_hottub'
  | 'playground'
  | 'legionella'
  | 'gas'
  | 'electrical'
  | 'coshh'
  | 'risk'
  | 'training'
  | 'first_aid'
  | 'security'
  | 'waste'
  | 'food_hygiene'
  | 'vehicles'
  | 'lifting'
  | 'working_height'
  | 'water_safety'
  | 'lone_working'
  | 'contractors'
  | 'emergency_plans'
  | 'accessibility'
  | 'asbestos'
  | 'weather'
  | 'dse'
  | 'permits';
export type Park = {
  id: string;
  orgId: string;
  name: string;
  postcode: string;
  enabledModules: ModuleKey[];
  createdAt: string;
};
export type Me = {
  userId: string;
  email: string;
  wantsSummaryEmail: boolean;
  member: Member | null;
  organisation: Organisation | null;
  parks: Park[];
};
export type MimeType = 'application/pdf' | 'image/jpeg' | 'image/png';
export type UploadedFile = {
  fileId: string;
  clientId: string;
  mimeType: MimeType;
  byteCount: number;
};
export type ParkSummary = {
  id: string;
  name: string;
  postcode: string;
  doneCount: number;
  /** Tasks that are done, overdue or skipped. */
  scoredCount: number;
  /** Null if `scoredCount` is 0. */
  compliancePercent: number | null;
  /** The compliance percentage of each of the 30 days, oldest first. */
  trend: (number | null)[];
  /** Every overdue task, however old. */
  overdueCount: number;
  /** Open tasks that are due later today. */
  dueTodayCount: number;
  /** Includes those being investigated. */
  openIncidentCount: number;
  /** The clientId of each counted incident that the caller reported. */
  ownIncidentClientIds: string[];
  expiringDocumentCount: number;
  expiredDocumentCount: number;
  hasTemplates: boolean;
  /** Whether a closed period includes today. */
  isClosedToday: boolean;
};
export type Dashboard = {
  doneCount: number;
  /** Tasks that are done, overdue or skipped. */
  scoredCount: number;
  /** Null if `scoredCount` is 0. */
  compliancePercent: number | null;
  /** The compliance percentage of each of the 30 days, oldest first. */
  trend: (number | null)[];
  /** Worst first. */
  parks: ParkSummary[];
};
export type ComplianceSummary = {
  doneCount: number;
  /** Done tasks that were completed after `dueAt`. */
  lateCount: number;
  /** Done tasks with a failed answer. */
  failedCount: number;
  /** Overdue tasks that were due in the window. */
  overdueCount: number;
  skippedCount: number;
  /** Tasks that are done, overdue or skipped. */
  scoredCount: number;
  /** Null if `scoredCount` is 0. */
  compliancePercent: number | null;
  onTimeCount: number;
};
export type DayCompliance = {
  date: string;
  doneCount: number;
  /** Tasks that are done, overdue or skipped. */
  scoredCount: number;
  /** Null if `scoredCount` is 0. */
  compliancePercent: number | null;
};
export type ModuleCompliance = {
  moduleKey: ModuleKey;
  doneCount: number;
  /** Done tasks that were completed after `dueAt`. */
  lateCount: number;
  /** Done tasks with a failed answer. */
  failedCount: number;
  /** Overdue tasks that were due in the window. */
  overdueCount: number;
  skippedCount: number;
  /** Tasks that are done, overdue or skipped. */
  scoredCount: number;
  /** Null if `scoredCount` is 0. */
  compliancePercent: number | null;
  onTimeCount: number;
};
export type ComplianceBreakdown = {
  startsOn: string;
  endsOn: string;
  total: ComplianceSummary;
  /** Oldest first. */
  days: DayCompliance[];
  /** Worst first. */
  modules: ModuleCompliance[];
};
export type ModuleSummary = {
  key: ModuleKey;
  name: string;
  /** Every overdue task, however old. */
  overdueCount: number;
  /** Open tasks that are due later today. */
  dueTodayCount: number;
  /** The first of these that describes any of the module’s templates. */
  schedule: 'recurring' | 'closed' | 'on_demand' | 'no_assets' | 'paused' | 'none';
};
export type Asset = {
  id: string;
  parkId: string;
  moduleKey: ModuleKey;
  name: string;
  type: string;
  locationNote: string;
  photoId: string | null;
  active: boolean;
};
export type CheckItemKind = 'bool' | 'number' | 'text' | 'photo';
export type CheckItem = {
  id: string;
  label: string;
  kind: CheckItemKind;
  min?: number;
  max?: number;
  unit?: string;
  guidance?: string;
  allowNotApplicable?: boolean;
  /** The passing answer of a `bool` item. Defaults to true. */
  expectedValue?: boolean;
};
export type Recurrence = 'daily' | 'weekly' | 'monthly' | 'quarterly' | 'yearly' | 'on_demand';
export type CheckTemplate = {
  id: string;
  parkId: string;
  moduleKey: ModuleKey;
  version: number;
  title: string;
  items: CheckItem[];
  /** Empty for a check of the whole park. */
  assetIds: string[];
  /** How many of `assetIds` are in service. */
  activeAssetCount: number;
  recurrence: Recurrence;
  recurrenceInterval: number;
  dueTimes: string[];
  startsOn: string;
  defaultAssigneeId: string | null;
  runsDuringClosedPeriod: boolean;
  active: boolean;
  starterKey: string | null;
  /** Null while the template generates no tasks. */
  nextDueAt: string | null;
  createdAt: string;
};
export type ClosedPeriod = {
  id: string;
  parkId: string;
  /** The first closed day. */
  startsOn: string;
  /** The last closed day. */
  endsOn: string;
  note: string;
};
export type StarterSummary = {
  moduleKey: ModuleKey;
  title: string;
  recurrence: Recurrence;
  recurrenceInterval: number;
  dueTimes: string[];
  key: string;
  summary: string;
  itemCount: number;
};
export type StarterTemplate = {
  moduleKey: ModuleKey;
  title: string;
  items: CheckItem[];
  recurrence: Recurrence;
  recurrenceInterval: number;
  dueTimes: string[];
  runsDuringClosedPeriod: boolean;
  key: string;
  summary: string;
  guidanceTitle: string;
  assetType: string | null;
};
export type SetupCheck = {
  moduleKey: ModuleKey;
  title: string;
  recurrence: Recurrence;
  recurrenceInterval: number;
  dueTimes: string[];
  key: string;
  assetType: string | null;
  /** Days from the start of the schedule to the first task. */
  startOffsetDays: number;
  /** True if the park already has a copy. */
  isAdded: boolean;
};
export type SetupFacility = {
  key: string;
  label: string;
  description: string;
  moduleKey: ModuleKey;
  isPreselected: boolean;
  asset: {
    countLabel: string;
    defaultCount: number;
    existingCount: number;
  } | null;
  checks: SetupCheck[];
};
export type ParkSetupResult = {
  createdTemplateCount: number;
  updatedTemplateCount: number;
  createdAssetCount: number;
};
export type Task = {
  id: string;
  parkId: string;
  moduleKey: ModuleKey;
  templateId: string | null;
  templateVersion: number | null;
  assetId: string | null;
  assetName: string | null;
  title: string;
  availableAt: string;
  dueAt: string;
  assigneeId: string | null;
  assigneeName: string | null;
  status: 'open' | 'done' | 'overdue' | 'skipped' | 'removed';
  completedRecordId: string | null;
  completedAt: string | null;
  completedByName: string | null;
  hasFailed: boolean;
  skipReason: string | null;
  skippedByName: string | null;
  skippedAt: string | null;
};
export type TemplateVersion = {
  templateId: string;
  version: number;
  items: CheckItem[];
};
export type TemplateSummary = {
  id: string;
  moduleKey: ModuleKey;
  title: string;
  version: number;
  recurrence: Recurrence;
  /** Empty for a check of the whole park. */
  assetIds: string[];
  runsDuringClosedPeriod: boolean;
};
export type MemberSummary = {
  id: string;
  userId: string;
  displayName: string;
  role: Role;
};
export type ClosedPeriodSummary = {
  /** The first closed day. */
  startsOn: string;
  /** The last closed day. */
  endsOn: string;
};
export type ParkWorkUpdate = {
  syncToken: string;
  syncedAt: string;
  overdueCount: number;
  tasks: Task[];
  versions: TemplateVersion[];
  reference?: {
    templates: TemplateSummary[];
    assets: Asset[];
    members: MemberSummary[];
    closedPeriods: ClosedPeriodSummary[];
  };
};
export type ParkProgress = {
  parkId: string;
  openCount: number;
  doneCount: number;
  skippedCount: number;
  overdueCount: number;
};
export type TaskFilter =
  'overdue' | 'dueToday' | 'today' | 'onTime' | 'late' | 'missed' | 'skipped' | 'failed';
export type CheckAnswer = {
  itemId: string;
  value: string | number | boolean | null;
  failed: boolean;
  notApplicable?: boolean;
  actionNote?: string;
  photoIds?: string[];
};
export type CheckRecord = {
  id: string;
  parkId: string;
  moduleKey: ModuleKey;
  taskId: string | null;
  dueAt: string | null;
  isExtra: boolean;
  templateId: string | null;
  templateVersion: number | null;
  assetId: string | null;
  assetName: string | null;
  title: string;
  answers: CheckAnswer[];
  note: string;
  photoIds: string[];
  failedCount: number;
  hasJob: boolean;
  completedBy: string;
  completedByName: string;
  completedAt: string;
  receivedAt: string;
  clientId: string;
};
export type CheckAnswerInput = {
  itemId: string;
  value?: string | number | boolean | null;
  notApplicable?: boolean;
  actionNote?: string;
  photoIds?: string[];
};
export type CheckRecordDetail = {
  id: string;
  parkId: string;
  moduleKey: ModuleKey;
  taskId: string | null;
  dueAt: string | null;
  isExtra: boolean;
  templateId: string | null;
  templateVersion: number | null;
  assetId: string | null;
  assetName: string | null;
  title: string;
  answers: CheckAnswer[];
  note: string;
  photoIds: string[];
  failedCount: number;
  hasJob: boolean;
  completedBy: string;
  completedByName: string;
  completedAt: string;
  receivedAt: string;
  clientId: string;
  items: CheckItem[];
};
export type ReadingSeries = {
  id: string;
  checkTitle: string;
  item: CheckItem;
  readings: {
    completedAt: string;
    value: number;
    failed: boolean;
  }[];
};
export type IncidentType = 'injury' | 'near_miss' | 'property_damage' | 'fire' | 'environmental';
export type IncidentSeverity = 'low' | 'medium' | 'high';
export type IncidentStatus = 'open' | 'investigating' | 'closed';
export type Incident = {
  id: string;
  parkId: string;
  parkName: string;
  type: IncidentType;
  occurredAt: string;
  location: string;
  description: string;
  people: string;
  severity: IncidentSeverity;
  riddor: boolean;
  isOverSevenDayInjury: boolean;
  /** Null unless flagged and not yet reported. */
  riddorDueOn: string | null;
  riddorReportedOn: string | null;
  riddorReference: string | null;
  actions: string;
  photoIds: string[];
  /** True if people and photoIds are withheld from the caller. */
  isRedacted: boolean;
  status: IncidentStatus;
  closureNote: string | null;
  wasEverClosed: boolean;
  reportedBy: string;
  reportedByName: string;
  clientId: string;
  createdAt: string;
};
export type CreateIncidentBody = {
  type: IncidentType;
  occurredAt: string;
  description: string;
  location?: string;
  people?: string;
  severity?: IncidentSeverity;
  riddor?: boolean;
  actions?: string;
  photoIds?: string[];
  parkId: string;
  clientId?: string;
};
export type IncidentEvent = {
  id: number;
  kind: 'open' | 'investigating' | 'closed' | 'reopened' | 'edited' | 'riddor_reported';
  note: string | null;
  actorName: string;
  createdAt: string;
};
export type IncidentDetail = {
  id: string;
  parkId: string;
  parkName: string;
  type: IncidentType;
  occurredAt: string;
  location: string;
  description: string;
  people: string;
  severity: IncidentSeverity;
  riddor: boolean;
  isOverSevenDayInjury: boolean;
  /** Null unless flagged and not yet reported. */
  riddorDueOn: string | null;
  riddorReportedOn: string | null;
  riddorReference: string | null;
  actions: string;
  photoIds: string[];
  /** True if people and photoIds are withheld from the caller. */
  isRedacted: boolean;
  status: IncidentStatus;
  closureNote: string | null;
  wasEverClosed: boolean;
  reportedBy: string;
  reportedByName: string;
  clientId: string;
  createdAt: string;
  events: IncidentEvent[];
};
export type UpdateIncidentBody = {
  type?: IncidentType;
  occurredAt?: string;
  description?: string;
  location?: string;
  people?: string;
  severity?: IncidentSeverity;
  riddor?: boolean;
  actions?: string;
  photoIds?: string[];
  status?: IncidentStatus;
  closureNote?: string | null;
  reopenReason?: string;
  isOverSevenDayInjury?: boolean;
  riddorReportedOn?: string | null;
  riddorReference?: string | null;
};
export type JobPriority = 'low' | 'normal' | 'urgent';
export type JobStatus = 'open' | 'in_progress' | 'done';
export type MaintenanceJob = {
  id: string;
  parkId: string;
  moduleKey: ModuleKey;
  title: string;
  description: string;
  priority: JobPriority;
  status: JobStatus;
  assigneeId: string | null;
  assigneeName: string | null;
  dueAt: string | null;
  assetId: string | null;
  assetName: string | null;
  sourceRecordId: string | null;
  sourceIncidentId: string | null;
  photoIds: string[];
  createdBy: string;
  createdByName: string;
  createdAt: string;
  completedByName: string | null;
  completedAt: string | null;
  clientId: string;
};
export type CreateMaintenanceJobBody = {
  moduleKey?: ModuleKey;
  description?: string;
  priority?: JobPriority;
  assigneeId?: string | null;
  dueAt?: string | null;
  assetId?: string | null;
  photoIds?: string[];
  parkId: string;
  title: string;
  clientId?: string;
  sourceRecordId?: string | null;
  /** The clientId of one of the caller’s check records, which may arrive later. */
  sourceRecordClientId?: string;
  sourceIncidentId?: string | null;
};
export type MaintenanceJobDetail = {
  id: string;
  parkId: string;
  moduleKey: ModuleKey;
  title: string;
  description: string;
  priority: JobPriority;
  status: JobStatus;
  assigneeId: string | null;
  assigneeName: string | null;
  dueAt: string | null;
  assetId: string | null;
  assetName: string | null;
  sourceRecordId: string | null;
  sourceIncidentId: string | null;
  photoIds: string[];
  createdBy: string;
  createdByName: string;
  createdAt: string;
  completedByName: string | null;
  completedAt: string | null;
  clientId: string;
  sourceRecordTitle: string | null;
  sourceIncidentType: IncidentType | null;
};
export type UpdateMaintenanceJobBody = {
  moduleKey?: ModuleKey;
  description?: string;
  priority?: JobPriority;
  assigneeId?: string | null;
  dueAt?: string | null;
  assetId?: string | null;
  photoIds?: string[];
  title?: string;
  status?: JobStatus;
};
export type CommentParentType = 'job' | 'incident';
export type Mention = {
  memberId: string;
  displayName: string;
};
export type Comment = {
  parentType: CommentParentType;
  parentId: string;
  id: string;
  authorId: string;
  authorName: string;
  body: string;
  mentions: Mention[];
  clientId: string;
  createdAt: string;
  editedAt: string | null;
};
export type DocumentCategory =
  'risk_assessment' | 'certificate' | 'coshh_data_sheet' | 'policy' | 'other';
export type Document = {
  id: string;
  parkId: string;
  moduleKey: ModuleKey;
  assetId: string | null;
  assetName: string | null;
  title: string;
  category: DocumentCategory;
  fileId: string;
  mimeType: MimeType;
  byteCount: number;
  issuedOn: string;
  expiresOn: string | null;
  /** Set for a training certificate. */
  holderMemberId: string | null;
  version: number;
  supersededBy: string | null;
  uploadedBy: string;
  uploadedByName: string;
  createdAt: string;
};
export type ExpiryCounts = {
  expired: number;
  expiring: number;
  valid: number;
};
export type ExpiryStatus = 'expired' | 'expiring' | 'valid';
export type AssetCoverage = {
  /** The id of the asset. */
  id: string;
  name: string;
  type: string;
  status: 'missing' | 'expired' | 'expiring' | 'valid';
  /** The certificate that expires first. */
  documentId: string | null;
  expiresOn: string | null;
};
export type DocumentDetail = {
  id: string;
  parkId: string;
  moduleKey: ModuleKey;
  assetId: string | null;
  assetName: string | null;
  title: string;
  category: DocumentCategory;
  fileId: string;
  mimeType: MimeType;
  byteCount: number;
  issuedOn: string;
  expiresOn: string | null;
  /** Set for a training certificate. */
  holderMemberId: string | null;
  version: number;
  supersededBy: string | null;
  uploadedBy: string;
  uploadedByName: string;
  createdAt: string;
  /** Newest first, this one included. */
  versions: Document[];
};
export type RiskAssessmentSummary = {
  id: string;
  parkId: string;
  title: string;
  status: 'draft' | 'approved';
  reviewOn: string | null;
  approvedBy: string | null;
  approvedByName: string | null;
  approvedAt: string | null;
  updatedByName: string;
  updatedAt: string;
  version: number;
  latestVersion: number;
  approvedVersion: number | null;
  approvedReviewOn: string | null;
  hazardCount: number;
  /** Null if there are no hazards. */
  highestScore: number | null;
  /** Null if there are no hazards. */
  highestResidual: number | null;
};
export type Hazard = {
  hazard: string;
  peopleAtRisk: string;
  likelihood: number;
  severity: number;
  score: number;
  controls: string;
  residualLikelihood: number | null;
  residualSeverity: number | null;
  residual: number;
};
export type RiskAssessment = {
  id: string;
  parkId: string;
  title: string;
  hazards: Hazard[];
  status: 'draft' | 'approved';
  reviewOn: string | null;
  approvedBy: string | null;
  approvedByName: string | null;
  approvedAt: string | null;
  updatedByName: string;
  updatedAt: string;
  version: number;
  latestVersion: number;
  approvedVersion: number | null;
  approvedReviewOn: string | null;
};
export type RiskAssessmentDetail = {
  id: string;
  parkId: string;
  title: string;
  hazards: Hazard[];
  status: 'draft' | 'approved';
  reviewOn: string | null;
  approvedBy: string | null;
  approvedByName: string | null;
  approvedAt: string | null;
  updatedByName: string;
  updatedAt: string;
  version: number;
  latestVersion: number;
  approvedVersion: number | null;
  approvedReviewOn: string | null;
  versions: {
    version: number;
    status: 'draft' | 'approved';
    updatedByName: string;
    updatedAt: string;
  }[];
};
export type TrainingRecord = {
  id: string;
  memberId: string;
  memberName: string;
  course: string;
  completedOn: string;
  expiresOn: string | null;
  documentId: string | null;
  certificate: {
    fileId: string;
    mimeType: MimeType;
    byteCount: number;
  } | null;
  /** The member has taken the course again since. */
  isSuperseded: boolean;
};
export type Trainee = {
  /** The id of the member. */
  id: string;
  displayName: string;
  role: Role;
  counts: ExpiryCounts;
};
export type TraineeName = {
  /** The id of the member. */
  id: string;
  displayName: string;
  role: Role;
};
export type NotificationKind =
  | 'due'
  | 'overdue'
  | 'expiry'
  | 'mention'
  | 'assignment'
  | 'incident'
  | 'failed_check'
  | 'support_reply';
export type Notification = {
  id: string;
  userId: string;
  kind: NotificationKind;
  targetType:
    | 'task'
    | 'task_list'
    | 'check_record'
    | 'incident'
    | 'job'
    | 'document'
    | 'risk_assessment'
    | 'training_record'
    | 'support_ticket';
  /** For `task_list`, the id of the park. */
  targetId: string;
  parkId: string | null;
  moduleKey: ModuleKey | null;
  title: string;
  body: string;
  /** Set for the kinds `due` and `overdue`. */
  dueAt: string | null;
  read: boolean;
  createdAt: string;
};
export type SupportMessage = {
  id: string;
  author: 'user' | 'support';
  body: string;
  at: string;
};
export type SupportDevice = {
  model: string;
  operatingSystem: string;
  appVersion: string;
  buildNumber: string;
};
export type SupportTicket = {
  id: string;
  ticketNumber: number;
  orgId: string | null;
  userId: string;
  subject: string;
  status: 'open' | 'closed';
  /** Oldest first. */
  messages: SupportMessage[];
  device: SupportDevice | null;
  hasUnreadReply: boolean;
  createdAt: string;
  lastMessageAt: string;
};
export type ExportDataset = 'check-records' | 'incidents' | 'maintenance-jobs' | 'training-records';
export type AuditEvent = {
  id: string;
  parkId: string | null;
  parkName: string | null;
  actorId: string;
  actorName: string;
  action:
    | 'created'
    | 'updated'
    | 'deleted'
    | 'completed'
    | 'skipped'
    | 'assigned'
    | 'closed'
    | 'reopened'
    | 'approved'
    | 'renewed'
    | 'invited'
    | 'removed'
    | 'left'
    | 'exported';
  /** Forms a sentence between `actorName` and `entityLabel`. */
  actionText: string;
  entityType:
    | 'organisation'
    | 'park'
    | 'member'
    | 'asset'
    | 'check_template'
    | 'closed_period'
    | 'task'
    | 'check_record'
    | 'incident'
    | 'job'
    | 'comment'
    | 'document'
    | 'risk_assessment'
    | 'training_record'
    | 'report'
    | 'spreadsheet';
  entityId: string;
  entityLabel: string;
  detail: string | null;
  /** True for the sign-off of a check with a failed answer. */
  isFailedCheck: boolean;
  /** The record that shows the entity. Null if it no longer exists. */
  target: {
    type:
      | 'organisation'
      | 'park'
      | 'member'
      | 'asset'
      | 'check_template'
      | 'closed_period'
      | 'task'
      | 'check_record'
      | 'incident'
      | 'job'
      | 'comment'
      | 'document'
      | 'risk_assessment'
      | 'training_record'
      | 'report'
      | 'spreadsheet';
    id: string;
    moduleKey?: ModuleKey;
  } | null;
  createdAt: string;
};
export type AuditActor = {
  id: string;
  displayName: string;
  isRemoved: boolean;
};
export const {
  useGetHealthQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useDeleteSessionMutation,
  useGetMeQuery,
  useUpdateMeMutation,
  useDeleteAccountMutation,
  useLeaveOrganisationMutation,
  useCreateOrganisationMutation,
  useUpdateOrganisationMutation,
  useListParksQuery,
  useCreateParkMutation,
  useGetParkQuery,
  useUpdateParkMutation,
  useDeleteParkMutation,
  useListMembersQuery,
  useInviteMemberMutation,
  useGetMemberQuery,
  useUpdateMemberMutation,
  useRemoveMemberMutation,
  useResendInvitationMutation,
  useUploadFileMutation,
  useGetDashboardQuery,
  useGetComplianceQuery,
  useListModulesQuery,
  useListAssetsQuery,
  useCreateAssetMutation,
  useGetAssetQuery,
  useUpdateAssetMutation,
  useDeleteAssetMutation,
  useCreateAssetBatchMutation,
  useListCheckTemplatesQuery,
  useCreateCheckTemplateMutation,
  useGetCheckTemplateQuery,
  useUpdateCheckTemplateMutation,
  useDeleteCheckTemplateMutation,
  useListClosedPeriodsQuery,
  useCreateClosedPeriodMutation,
  useUpdateClosedPeriodMutation,
  useDeleteClosedPeriodMutation,
  useListStarterSummariesQuery,
  useListStarterTemplatesQuery,
  useListStarterKeysQuery,
  useGetParkSetupQuery,
  useApplyParkSetupMutation,
  useGetParkWorkQuery,
  useListParkProgressQuery,
  useListTasksQuery,
  useCreateTaskMutation,
  useGetTaskQuery,
  useUpdateTaskMutation,
  useDeleteTaskMutation,
  useSkipTaskMutation,
  useSkipTasksMutation,
  useListCheckRecordsQuery,
  useCreateCheckRecordMutation,
  useGetCheckRecordQuery,
  useDeleteCheckRecordMutation,
  useListReadingsQuery,
  useListIncidentsQuery,
  useCreateIncidentMutation,
  useGetIncidentQuery,
  useUpdateIncidentMutation,
  useDeleteIncidentMutation,
  useListMaintenanceJobsQuery,
  useCreateMaintenanceJobMutation,
  useGetMaintenanceJobQuery,
  useUpdateMaintenanceJobMutation,
  useDeleteMaintenanceJobMutation,
  useListCommentsQuery,
  useCreateCommentMutation,
  useUpdateCommentMutation,
  useDeleteCommentMutation,
  useListDocumentsQuery,
  useCreateDocumentMutation,
  useListDocumentCoverageQuery,
  useGetDocumentQuery,
  useUpdateDocumentMutation,
  useDeleteDocumentMutation,
  useRenewDocumentMutation,
  useListRiskAssessmentsQuery,
  useCreateRiskAssessmentMutation,
  useGetRiskAssessmentQuery,
  useUpdateRiskAssessmentMutation,
  useDeleteRiskAssessmentMutation,
  useDiscardRiskAssessmentDraftMutation,
  useListTrainingRecordsQuery,
  useCreateTrainingRecordMutation,
  useListTraineesQuery,
  useListTraineeNamesQuery,
  useGetTrainingRecordQuery,
  useUpdateTrainingRecordMutation,
  useDeleteTrainingRecordMutation,
  useCreateTrainingBatchMutation,
  useListNotificationsQuery,
  useUpdateNotificationMutation,
  useMarkNotificationsReadMutation,
  useListSupportTicketsQuery,
  useCreateSupportTicketMutation,
  useGetSupportTicketQuery,
  useUpdateSupportTicketMutation,
  useCreateSupportMessageMutation,
  useGetComplianceReportQuery,
  useGetIncidentReportQuery,
  useGetRiskAssessmentReportQuery,
  useGetCsvExportQuery,
  useListAuditEventsQuery,
  useListAuditActorsQuery,
} = injectedRtkApi;
