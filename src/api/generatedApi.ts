import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "Health",
  "Auth",
  "Me",
  "Members",
  "Parks",
  "Assets",
  "CheckTemplates",
  "Tasks",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["Health"],
      }),
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/code`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Auth"],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Auth"],
      }),
      deleteSession: build.mutation<
        DeleteSessionApiResponse,
        DeleteSessionApiArg
      >({
        query: () => ({ url: `/auth/session`, method: "DELETE" }),
        invalidatesTags: ["Auth"],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["Me", "Members", "Parks"],
      }),
      createOrganisation: build.mutation<
        CreateOrganisationApiResponse,
        CreateOrganisationApiArg
      >({
        query: (queryArg) => ({
          url: `/organisations`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Me"],
      }),
      listParks: build.query<ListParksApiResponse, ListParksApiArg>({
        query: () => ({ url: `/parks` }),
        providesTags: ["Parks"],
      }),
      createPark: build.mutation<CreateParkApiResponse, CreateParkApiArg>({
        query: (queryArg) => ({
          url: `/parks`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Parks"],
      }),
      listAssets: build.query<ListAssetsApiResponse, ListAssetsApiArg>({
        query: (queryArg) => ({
          url: `/assets`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            parkId: queryArg.parkId,
            moduleKey: queryArg.moduleKey,
            active: queryArg.active,
            search: queryArg.search,
          },
        }),
        providesTags: ["Assets"],
      }),
      createAsset: build.mutation<CreateAssetApiResponse, CreateAssetApiArg>({
        query: (queryArg) => ({
          url: `/assets`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Assets"],
      }),
      getAsset: build.query<GetAssetApiResponse, GetAssetApiArg>({
        query: (queryArg) => ({ url: `/assets/${queryArg.id}` }),
        providesTags: ["Assets"],
      }),
      updateAsset: build.mutation<UpdateAssetApiResponse, UpdateAssetApiArg>({
        query: (queryArg) => ({
          url: `/assets/${queryArg.id}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["Assets", "CheckTemplates", "Tasks"],
      }),
      deleteAsset: build.mutation<DeleteAssetApiResponse, DeleteAssetApiArg>({
        query: (queryArg) => ({
          url: `/assets/${queryArg.id}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Assets", "CheckTemplates", "Tasks"],
      }),
      createAssetBatch: build.mutation<
        CreateAssetBatchApiResponse,
        CreateAssetBatchApiArg
      >({
        query: (queryArg) => ({
          url: `/assets/batch`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Assets"],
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
export type ListParksApiResponse = /** status 200 Success */ {
  items: Park[];
  nextCursor: string | null;
};
export type ListParksApiArg = void;
export type CreateParkApiResponse = /** status 201 Success */ Park;
export type CreateParkApiArg = {
  body: {
    name: string;
    postcode: string;
  };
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
  search?: string;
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
    namePrefix: string;
    firstNumber: number;
    lastNumber: number;
  };
};
export type ErrorBody = {
  code:
    | "malformed_request"
    | "invalid_code"
    | "unauthenticated"
    | "forbidden"
    | "not_found"
    | "conflict"
    | "task_already_completed"
    | "payload_too_large"
    | "validation_failed"
    | "unsupported_file_type"
    | "file_missing"
    | "report_too_large"
    | "address_locked"
    | "rate_limited"
    | "internal_error"
    | "mail_unavailable";
  message: string;
  fieldErrors?: {
    [key: string]: string;
  };
};
export type Role = "admin" | "manager" | "staff";
export type Member = {
  id: string;
  orgId: string;
  userId: string;
  email: string | null;
  displayName: string;
  role: Role;
  parkIds: string[];
  status: "invited" | "active" | "removed";
  isWelcomePending: boolean;
};
export type Organisation = {
  id: string;
  name: string;
  createdAt: string;
};
export type ModuleKey =
  | "maintenance"
  | "incidents"
  | "fire"
  | "pool_hottub"
  | "playground"
  | "legionella"
  | "gas"
  | "electrical"
  | "coshh"
  | "risk"
  | "training"
  | "first_aid"
  | "security"
  | "waste"
  | "food_hygiene"
  | "vehicles"
  | "lifting"
  | "working_height"
  | "water_safety"
  | "lone_working"
  | "contractors"
  | "emergency_plans"
  | "accessibility"
  | "asbestos"
  | "weather"
  | "dse"
  | "permits";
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
  member: Member | null;
  organisation: Organisation | null;
  parks: Park[];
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
export const {
  useGetHealthQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useDeleteSessionMutation,
  useGetMeQuery,
  useCreateOrganisationMutation,
  useListParksQuery,
  useCreateParkMutation,
  useListAssetsQuery,
  useCreateAssetMutation,
  useGetAssetQuery,
  useUpdateAssetMutation,
  useDeleteAssetMutation,
  useCreateAssetBatchMutation,
} = injectedRtkApi;
