import { baseApi as api } from '../baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCustomer: build.query<GetCustomerApiResponse, GetCustomerApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateCustomer: build.mutation<UpdateCustomerApiResponse, UpdateCustomerApiArg>({
      query: (queryArg) => ({ url: `/me`, method: 'PATCH', body: queryArg.body }),
    }),
    deleteCustomerData: build.mutation<DeleteCustomerDataApiResponse, DeleteCustomerDataApiArg>({
      query: () => ({ url: `/me/data`, method: 'DELETE' }),
    }),
    signIn: build.mutation<SignInApiResponse, SignInApiArg>({
      query: (queryArg) => ({ url: `/auth/login`, method: 'POST', body: queryArg.body }),
    }),
    refreshTokens: build.mutation<RefreshTokensApiResponse, RefreshTokensApiArg>({
      query: (queryArg) => ({ url: `/auth/refresh`, method: 'POST', body: queryArg.body }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: (queryArg) => ({ url: `/auth/logout`, method: 'POST', body: queryArg.body }),
    }),
    getBackup: build.query<GetBackupApiResponse, GetBackupApiArg>({
      query: (queryArg) => ({
        url: `/backup`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    getBackupSummary: build.query<GetBackupSummaryApiResponse, GetBackupSummaryApiArg>({
      query: () => ({ url: `/backup/summary` }),
    }),
    mergeBackup: build.mutation<MergeBackupApiResponse, MergeBackupApiArg>({
      query: (queryArg) => ({
        url: `/backup/collection`,
        method: 'PUT',
        body: queryArg.backupChanges,
      }),
    }),
    findMissingBackupPhotos: build.mutation<
      FindMissingBackupPhotosApiResponse,
      FindMissingBackupPhotosApiArg
    >({
      query: (queryArg) => ({ url: `/backup/photos/missing`, method: 'POST', body: queryArg.body }),
    }),
    uploadBackupPhoto: build.mutation<UploadBackupPhotoApiResponse, UploadBackupPhotoApiArg>({
      query: (queryArg) => ({
        url: `/backup/photos`,
        method: 'POST',
        body: queryArg.body,
        params: {
          originalId: queryArg.originalId,
        },
      }),
    }),
    getBackupPhoto: build.query<GetBackupPhotoApiResponse, GetBackupPhotoApiArg>({
      query: (queryArg) => ({ url: `/backup/photos/${encodeURIComponent(String(queryArg.id))}` }),
    }),
    getBasket: build.query<GetBasketApiResponse, GetBasketApiArg>({
      query: () => ({ url: `/basket` }),
    }),
    addBasketLine: build.mutation<AddBasketLineApiResponse, AddBasketLineApiArg>({
      query: (queryArg) => ({ url: `/basket/lines`, method: 'POST', body: queryArg.body }),
    }),
    updateBasketLine: build.mutation<UpdateBasketLineApiResponse, UpdateBasketLineApiArg>({
      query: (queryArg) => ({
        url: `/basket/lines/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    removeBasketLine: build.mutation<RemoveBasketLineApiResponse, RemoveBasketLineApiArg>({
      query: (queryArg) => ({
        url: `/basket/lines/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    setBasketPoints: build.mutation<SetBasketPointsApiResponse, SetBasketPointsApiArg>({
      query: (queryArg) => ({ url: `/basket/points`, method: 'POST', body: queryArg.body }),
    }),
    addPrizeToBasket: build.mutation<AddPrizeToBasketApiResponse, AddPrizeToBasketApiArg>({
      query: (queryArg) => ({
        url: `/basket/prizes/${encodeURIComponent(String(queryArg.id))}`,
        method: 'POST',
      }),
    }),
    getCurrentChallenge: build.query<GetCurrentChallengeApiResponse, GetCurrentChallengeApiArg>({
      query: () => ({ url: `/challenges/current` }),
    }),
    listCrystals: build.query<ListCrystalsApiResponse, ListCrystalsApiArg>({
      query: () => ({ url: `/crystals` }),
    }),
    listDailyQuestions: build.query<ListDailyQuestionsApiResponse, ListDailyQuestionsApiArg>({
      query: () => ({ url: `/daily-questions` }),
    }),
    listDailyDraws: build.query<ListDailyDrawsApiResponse, ListDailyDrawsApiArg>({
      query: (queryArg) => ({
        url: `/daily-draws`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    syncDailyDraws: build.mutation<SyncDailyDrawsApiResponse, SyncDailyDrawsApiArg>({
      query: (queryArg) => ({ url: `/daily-draws`, method: 'POST', body: queryArg.body }),
    }),
    listFriends: build.query<ListFriendsApiResponse, ListFriendsApiArg>({
      query: () => ({ url: `/friends` }),
    }),
    sendFriendRequest: build.mutation<SendFriendRequestApiResponse, SendFriendRequestApiArg>({
      query: (queryArg) => ({ url: `/friends/requests`, method: 'POST', body: queryArg.body }),
    }),
    acceptFriendRequest: build.mutation<AcceptFriendRequestApiResponse, AcceptFriendRequestApiArg>({
      query: (queryArg) => ({
        url: `/friends/${encodeURIComponent(String(queryArg.id))}/accept`,
        method: 'POST',
      }),
    }),
    removeFriend: build.mutation<RemoveFriendApiResponse, RemoveFriendApiArg>({
      query: (queryArg) => ({
        url: `/friends/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    listBlockedCustomers: build.query<ListBlockedCustomersApiResponse, ListBlockedCustomersApiArg>({
      query: (queryArg) => ({
        url: `/friends/blocked`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    blockCustomer: build.mutation<BlockCustomerApiResponse, BlockCustomerApiArg>({
      query: (queryArg) => ({
        url: `/friends/${encodeURIComponent(String(queryArg.id))}/block`,
        method: 'POST',
      }),
    }),
    unblockCustomer: build.mutation<UnblockCustomerApiResponse, UnblockCustomerApiArg>({
      query: (queryArg) => ({
        url: `/friends/${encodeURIComponent(String(queryArg.id))}/block`,
        method: 'DELETE',
      }),
    }),
    reportCustomerName: build.mutation<ReportCustomerNameApiResponse, ReportCustomerNameApiArg>({
      query: (queryArg) => ({
        url: `/friends/${encodeURIComponent(String(queryArg.id))}/report`,
        method: 'POST',
      }),
    }),
    getLeaderboard: build.query<GetLeaderboardApiResponse, GetLeaderboardApiArg>({
      query: () => ({ url: `/leaderboard` }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    listLiveBaskets: build.query<ListLiveBasketsApiResponse, ListLiveBasketsApiArg>({
      query: () => ({ url: `/live/baskets` }),
    }),
    redeemLiveReservationCode: build.mutation<
      RedeemLiveReservationCodeApiResponse,
      RedeemLiveReservationCodeApiArg
    >({
      query: (queryArg) => ({ url: `/live/codes`, method: 'POST', body: queryArg.body }),
    }),
    getNextLiveSession: build.query<GetNextLiveSessionApiResponse, GetNextLiveSessionApiArg>({
      query: () => ({ url: `/live/next` }),
    }),
    listUpcomingLiveSessions: build.query<
      ListUpcomingLiveSessionsApiResponse,
      ListUpcomingLiveSessionsApiArg
    >({
      query: () => ({ url: `/live/upcoming` }),
    }),
    getLastLiveSession: build.query<GetLastLiveSessionApiResponse, GetLastLiveSessionApiArg>({
      query: () => ({ url: `/live/last` }),
    }),
    listReplays: build.query<ListReplaysApiResponse, ListReplaysApiArg>({
      query: (queryArg) => ({
        url: `/live/replays`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    listCustomerNotifications: build.query<
      ListCustomerNotificationsApiResponse,
      ListCustomerNotificationsApiArg
    >({
      query: () => ({ url: `/me/notifications` }),
    }),
    registerDevice: build.mutation<RegisterDeviceApiResponse, RegisterDeviceApiArg>({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    listDeviceNotifications: build.query<
      ListDeviceNotificationsApiResponse,
      ListDeviceNotificationsApiArg
    >({
      query: (queryArg) => ({
        url: `/devices/${encodeURIComponent(String(queryArg.id))}/notifications`,
      }),
    }),
    startCheckout: build.mutation<StartCheckoutApiResponse, StartCheckoutApiArg>({
      query: (queryArg) => ({ url: `/checkout`, method: 'POST', body: queryArg.body }),
    }),
    listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
      query: (queryArg) => ({
        url: `/orders`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
      query: (queryArg) => ({ url: `/orders/${encodeURIComponent(String(queryArg.id))}` }),
    }),
    listPointsEntries: build.query<ListPointsEntriesApiResponse, ListPointsEntriesApiArg>({
      query: (queryArg) => ({
        url: `/me/points`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    listPrizes: build.query<ListPrizesApiResponse, ListPrizesApiArg>({
      query: (queryArg) => ({
        url: `/prizes`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    listProducts: build.query<ListProductsApiResponse, ListProductsApiArg>({
      query: (queryArg) => ({
        url: `/products`,
        params: {
          cursor: queryArg.cursor,
          search: queryArg.search,
          crystalId: queryArg.crystalId,
          deliveryName: queryArg.deliveryName,
          priceBelowMinor: queryArg.priceBelowMinor,
          newOnly: queryArg.newOnly,
          inStockOnly: queryArg.inStockOnly,
        },
      }),
    }),
    getProduct: build.query<GetProductApiResponse, GetProductApiArg>({
      query: (queryArg) => ({ url: `/products/${encodeURIComponent(String(queryArg.id))}` }),
    }),
    getLatestDelivery: build.query<GetLatestDeliveryApiResponse, GetLatestDeliveryApiArg>({
      query: () => ({ url: `/deliveries/latest` }),
    }),
    listQuizzes: build.query<ListQuizzesApiResponse, ListQuizzesApiArg>({
      query: () => ({ url: `/quizzes` }),
    }),
    submitQuizAttempt: build.mutation<SubmitQuizAttemptApiResponse, SubmitQuizAttemptApiArg>({
      query: (queryArg) => ({
        url: `/quizzes/${encodeURIComponent(String(queryArg.id))}/attempts`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listQuizEntries: build.query<ListQuizEntriesApiResponse, ListQuizEntriesApiArg>({
      query: () => ({ url: `/quiz-entries` }),
    }),
    getLatestPrizeDraw: build.query<GetLatestPrizeDrawApiResponse, GetLatestPrizeDrawApiArg>({
      query: () => ({ url: `/prize-draws/latest` }),
    }),
    getShopSettings: build.query<GetShopSettingsApiResponse, GetShopSettingsApiArg>({
      query: () => ({ url: `/shop-settings` }),
    }),
    recordUsageEvent: build.mutation<RecordUsageEventApiResponse, RecordUsageEventApiArg>({
      query: (queryArg) => ({ url: `/events`, method: 'POST', body: queryArg.body }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetCustomerApiResponse = /** status 200 Success */ Customer;
export type GetCustomerApiArg = void;
export type UpdateCustomerApiResponse = /** status 200 Success */ Customer;
export type UpdateCustomerApiArg = {
  body: {
    birthDate: string | null;
  };
};
export type DeleteCustomerDataApiResponse = unknown;
export type DeleteCustomerDataApiArg = void;
export type SignInApiResponse = /** status 200 Success */ {
  accessToken: string;
  refreshToken: string;
  customer: Customer;
};
export type SignInApiArg = {
  body: {
    email: string;
    password: string;
  };
};
export type RefreshTokensApiResponse = /** status 200 Success */ {
  accessToken: string;
  refreshToken: string;
};
export type RefreshTokensApiArg = {
  body: {
    refreshToken: string;
  };
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = {
  body: {
    refreshToken: string;
  };
};
export type GetBackupApiResponse = /** status 200 Success */ BackupPage;
export type GetBackupApiArg = {
  cursor?: string;
};
export type GetBackupSummaryApiResponse = /** status 200 Success */ BackupSummary;
export type GetBackupSummaryApiArg = void;
export type MergeBackupApiResponse = /** status 200 Success */ BackupMergeResult;
export type MergeBackupApiArg = {
  backupChanges: BackupChanges;
};
export type FindMissingBackupPhotosApiResponse = /** status 200 Success */ {
  photoIds: string[];
};
export type FindMissingBackupPhotosApiArg = {
  body: {
    photoIds: string[];
  };
};
export type UploadBackupPhotoApiResponse = /** status 200 Success */ {
  id: string;
};
export type UploadBackupPhotoApiArg = {
  /** The id of a restored photo, whose re-encoded bytes have a different digest. */
  originalId?: string;
  body: {
    photo: Blob;
  };
};
export type GetBackupPhotoApiResponse = /** status 200 Success */ Blob;
export type GetBackupPhotoApiArg = {
  id: string;
};
export type GetBasketApiResponse = /** status 200 Success */ Basket;
export type GetBasketApiArg = void;
export type AddBasketLineApiResponse = /** status 200 Success */ Basket;
export type AddBasketLineApiArg = {
  body: {
    productId: string;
    qty: number;
    /** Gives a featured product the source `live`. */
    liveSessionId?: string | null;
  };
};
export type UpdateBasketLineApiResponse = /** status 200 Success */ Basket;
export type UpdateBasketLineApiArg = {
  id: string;
  body: {
    qty: number;
  };
};
export type RemoveBasketLineApiResponse = /** status 200 Success */ Basket;
export type RemoveBasketLineApiArg = {
  id: string;
};
export type SetBasketPointsApiResponse = /** status 200 Success */ Basket;
export type SetBasketPointsApiArg = {
  body: {
    pointsToRedeem: number;
  };
};
export type AddPrizeToBasketApiResponse = /** status 200 Success */ Basket;
export type AddPrizeToBasketApiArg = {
  id: string;
};
export type GetCurrentChallengeApiResponse = /** status 200 Success */ Challenge;
export type GetCurrentChallengeApiArg = void;
export type ListCrystalsApiResponse = /** status 200 Success */ {
  items: Crystal[];
};
export type ListCrystalsApiArg = void;
export type ListDailyQuestionsApiResponse = /** status 200 Success */ {
  items: DailyQuestion[];
};
export type ListDailyQuestionsApiArg = void;
export type ListDailyDrawsApiResponse = /** status 200 Success */ {
  items: DailyDraw[];
  nextCursor: string | null;
};
export type ListDailyDrawsApiArg = {
  cursor?: string;
};
export type SyncDailyDrawsApiResponse = /** status 200 Success */ DailyDrawSyncResult;
export type SyncDailyDrawsApiArg = {
  body: {
    draws: DailyDrawUpload[];
  };
};
export type ListFriendsApiResponse = /** status 200 Success */ {
  items: Friend[];
};
export type ListFriendsApiArg = void;
export type SendFriendRequestApiResponse = /** status 200 Success */ Friend;
export type SendFriendRequestApiArg = {
  body: {
    /** Case, spaces and punctuation are ignored. */
    inviteCode: string;
  };
};
export type AcceptFriendRequestApiResponse = /** status 200 Success */ Friend;
export type AcceptFriendRequestApiArg = {
  id: string;
};
export type RemoveFriendApiResponse = unknown;
export type RemoveFriendApiArg = {
  id: string;
};
export type ListBlockedCustomersApiResponse = /** status 200 Success */ {
  items: PublicCustomer[];
  nextCursor: string | null;
};
export type ListBlockedCustomersApiArg = {
  cursor?: string;
};
export type BlockCustomerApiResponse = unknown;
export type BlockCustomerApiArg = {
  id: string;
};
export type UnblockCustomerApiResponse = unknown;
export type UnblockCustomerApiArg = {
  id: string;
};
export type ReportCustomerNameApiResponse = unknown;
export type ReportCustomerNameApiArg = {
  id: string;
};
export type GetLeaderboardApiResponse = /** status 200 Success */ Leaderboard;
export type GetLeaderboardApiArg = void;
export type GetHealthApiResponse = /** status 200 Success */ {
  status: 'ok';
};
export type GetHealthApiArg = void;
export type ListLiveBasketsApiResponse = /** status 200 Success */ {
  items: LiveBasket[];
};
export type ListLiveBasketsApiArg = void;
export type RedeemLiveReservationCodeApiResponse = /** status 200 Success */ {
  items: LiveBasket[];
};
export type RedeemLiveReservationCodeApiArg = {
  body: {
    /** Case, spaces and punctuation are ignored. */
    code: string;
  };
};
export type GetNextLiveSessionApiResponse = /** status 200 Success */ NextLiveSession | null;
export type GetNextLiveSessionApiArg = void;
export type ListUpcomingLiveSessionsApiResponse = /** status 200 Success */ {
  items: LiveSession[];
};
export type ListUpcomingLiveSessionsApiArg = void;
export type GetLastLiveSessionApiResponse = /** status 200 Success */ LastLiveSession | null;
export type GetLastLiveSessionApiArg = void;
export type ListReplaysApiResponse = /** status 200 Success */ {
  items: Replay[];
  nextCursor: string | null;
};
export type ListReplaysApiArg = {
  cursor?: string;
};
export type ListCustomerNotificationsApiResponse = /** status 200 Success */ {
  items: QueuedNotification[];
};
export type ListCustomerNotificationsApiArg = void;
export type RegisterDeviceApiResponse = unknown;
export type RegisterDeviceApiArg = {
  id: string;
  body: {
    crystalIds: string[];
  };
};
export type ListDeviceNotificationsApiResponse = /** status 200 Success */ {
  items: QueuedNotification[];
};
export type ListDeviceNotificationsApiArg = {
  id: string;
};
export type StartCheckoutApiResponse = /** status 200 Success */ Checkout;
export type StartCheckoutApiArg = {
  body: {
    /** From the basket that the customer saw. Checkout is refused if it has changed. */
    priceChecksum?: string;
  };
};
export type ListOrdersApiResponse = /** status 200 Success */ {
  items: Order[];
  nextCursor: string | null;
};
export type ListOrdersApiArg = {
  cursor?: string;
};
export type GetOrderApiResponse = /** status 200 Success */ Order;
export type GetOrderApiArg = {
  id: string;
};
export type ListPointsEntriesApiResponse = /** status 200 Success */ {
  items: PointsEntry[];
  nextCursor: string | null;
};
export type ListPointsEntriesApiArg = {
  cursor?: string;
};
export type ListPrizesApiResponse = /** status 200 Success */ {
  items: Prize[];
  nextCursor: string | null;
};
export type ListPrizesApiArg = {
  cursor?: string;
};
export type ListProductsApiResponse = /** status 200 Success */ {
  items: Product[];
  nextCursor: string | null;
};
export type ListProductsApiArg = {
  cursor?: string;
  search?: string;
  /** One crystal id, or several separated by commas. */
  crystalId?: string;
  deliveryName?: string;
  priceBelowMinor?: number;
  /** Only products from the last 14 days. */
  newOnly?: boolean;
  inStockOnly?: boolean;
};
export type GetProductApiResponse = /** status 200 Success */ Product;
export type GetProductApiArg = {
  id: string;
};
export type GetLatestDeliveryApiResponse = /** status 200 Success */ {
  delivery: Delivery | null;
};
export type GetLatestDeliveryApiArg = void;
export type ListQuizzesApiResponse = /** status 200 Success */ QuizList;
export type ListQuizzesApiArg = void;
export type SubmitQuizAttemptApiResponse = /** status 200 Success */ QuizAttemptResult;
export type SubmitQuizAttemptApiArg = {
  id: string;
  body: {
    /** The chosen option of each question, in order. */
    optionIndexes: number[];
  };
};
export type ListQuizEntriesApiResponse = /** status 200 Success */ {
  items: QuizEntry[];
};
export type ListQuizEntriesApiArg = void;
export type GetLatestPrizeDrawApiResponse = /** status 200 Success */ {
  /** Null before the first draw. */
  prizeDraw: PrizeDraw | null;
};
export type GetLatestPrizeDrawApiArg = void;
export type GetShopSettingsApiResponse = /** status 200 Success */ ShopSettings;
export type GetShopSettingsApiArg = void;
export type RecordUsageEventApiResponse = unknown;
export type RecordUsageEventApiArg = {
  body: {
    name: UsageEventName;
  };
};
export type Customer = {
  id: string;
  email: string;
  displayName: string;
  pointsBalance: number;
  inviteCode: string;
  birthDate: string | null;
};
export type ErrorBody = {
  code: string;
  message: string;
};
export type PhotoRecord = {
  id: string;
  /** When a user last added the photo to the item. */
  addedAt: string;
  /** When a user last removed it. */
  removedAt: string | null;
  /** The updatedAt of the newest version that had the photo. */
  listedAt: string;
  /** Its index in the photoIds of that version. */
  sortIndex: number;
};
export type PhotoHistory = {
  /** The updatedAt of the newest version recorded. */
  updatedAt: string;
  /** The updatedAt of the newest tombstone. */
  clearedAt: string | null;
  records: PhotoRecord[];
};
export type BackupItem = {
  id: string;
  crystalId: string | null;
  customName: string;
  photoIds: string[];
  notes: string;
  acquiredOn: string | null;
  pricePaidMinor: number | null;
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
  photoHistory: PhotoHistory;
};
export type BackupWishlistItem = {
  id: string;
  crystalId: string;
  notifyOnStock: boolean;
  createdAt: string;
  updatedAt: string;
  deletedAt: string | null;
};
export type BackupPage = {
  items: BackupItem[];
  wishlist: BackupWishlistItem[];
  nextCursor: string | null;
};
export type BackupSummary = {
  backedUpAt: string | null;
  /** The updatedAt of each item, by id. */
  itemVersions: {
    [key: string]: string;
  };
  /** The updatedAt of each entry, by crystalId. */
  wishlistVersions: {
    [key: string]: string;
  };
};
export type BackupMergeResult = {
  items: BackupItem[];
  wishlist: BackupWishlistItem[];
  backedUpAt: string;
};
export type PhotoRecordInput = {
  id: string;
  /** When a user last added the photo to the item. */
  addedAt: string;
  /** When a user last removed it. */
  removedAt: string | null;
  /** The updatedAt of the newest version that had the photo. */
  listedAt: string;
  /** Its index in the photoIds of that version. */
  sortIndex: number;
};
export type PhotoHistoryInput = {
  /** The updatedAt of the newest version recorded. */
  updatedAt: string;
  /** The updatedAt of the newest tombstone. */
  clearedAt: string | null;
  records: PhotoRecordInput[];
};
export type BackupItemInput = {
  id: string;
  crystalId?: string | null;
  customName: string;
  photoIds: string[];
  notes: string;
  acquiredOn?: string | null;
  pricePaidMinor?: number | null;
  createdAt: string;
  updatedAt: string;
  deletedAt?: string | null;
  photoHistory?: PhotoHistoryInput | null;
};
export type BackupChanges = {
  items: BackupItemInput[];
  wishlist: {
    id: string;
    crystalId: string;
    notifyOnStock: boolean;
    createdAt: string;
    updatedAt?: string;
    deletedAt?: string | null;
  }[];
};
export type LineSource = 'app' | 'live' | 'prize';
export type PrizeKind = 'quiz' | 'streak7';
export type BasketLine = {
  id: string;
  productId: string;
  title: string;
  crystalId: string | null;
  /** The first image, at the size of a product card. */
  thumbnailUrl: string | null;
  qty: number;
  unitPriceMinor: number;
  source: LineSource;
  /** The most that can be bought. A higher `qty` must be reduced. */
  maxQty: number;
  isSoldOut: boolean;
  /** Set when the price has changed. */
  previousUnitPriceMinor: number | null;
  liveSessionId: string | null;
  /** Set for a live reservation, whose `qty` is fixed. */
  liveReservationId: string | null;
  prizeId: string | null;
  prizeKind: PrizeKind | null;
  /** The deadline of a live reservation or a prize. */
  expiresAt: string | null;
};
export type CheckoutBlocker = {
  code: 'BASKET_EMPTY' | 'PAID_LINE_REQUIRED' | 'INSUFFICIENT_STOCK';
  message: string;
};
export type PendingOrder = {
  id: string;
  number: string;
  totalMinor: number;
  expiresAt: string;
  /** True if checkout resumes it; false if it replaces it. */
  matchesBasket: boolean;
};
export type Basket = {
  id: string;
  lines: BasketLine[];
  subtotalMinor: number;
  pointsToRedeem: number;
  totalMinor: number;
  maxRedeemablePoints: number;
  pointsBalance: number;
  pointsBalanceAfterOrder: number;
  /** Identifies the prices shown. Send it to POST /checkout. */
  priceChecksum: string;
  checkoutBlocker: CheckoutBlocker | null;
  pendingOrder: PendingOrder | null;
};
export type ShopWeek = {
  /** The ISO week, such as 2026-W53. */
  weekKey: string;
  /** Monday. */
  firstDate: string;
  /** Sunday. */
  lastDate: string;
  startsAt: string;
  /** Exclusive: the start of the next week. */
  closesAt: string;
};
export type Colour =
  | 'purple'
  | 'blue'
  | 'green'
  | 'pink'
  | 'red'
  | 'orange'
  | 'yellow'
  | 'brown'
  | 'black'
  | 'grey'
  | 'white'
  | 'clear'
  | 'gold'
  | 'silver'
  | 'multicoloured';
export type Chakra =
  'root' | 'sacral' | 'solar-plexus' | 'heart' | 'throat' | 'third-eye' | 'crown';
export type ZodiacSign =
  | 'aries'
  | 'taurus'
  | 'gemini'
  | 'cancer'
  | 'leo'
  | 'virgo'
  | 'libra'
  | 'scorpio'
  | 'sagittarius'
  | 'capricorn'
  | 'aquarius'
  | 'pisces';
export type FolkloreTheme =
  | 'calm'
  | 'love'
  | 'protection'
  | 'luck'
  | 'courage'
  | 'clarity'
  | 'creativity'
  | 'grounding'
  | 'intuition'
  | 'change'
  | 'joy'
  | 'communication';
export type ChallengeCrystalFilter =
  | {
      attribute: 'colours';
      value: Colour;
    }
  | {
      attribute: 'chakras';
      value: Chakra;
    }
  | {
      attribute: 'zodiac';
      value: ZodiacSign;
    }
  | {
      attribute: 'folkloreThemes';
      value: FolkloreTheme;
    };
export type ChallengeGoal =
  | {
      type: 'viewCrystals';
      targetCount: number;
      filter: ChallengeCrystalFilter;
    }
  | {
      type: 'drawCards' | 'answerDailyQuestions';
      targetCount: number;
    }
  | {
      type: 'addCollectionItems' | 'addWishlistItems';
      targetCount: number;
    }
  | {
      type: 'finishQuizzes';
      targetCount: number;
    }
  | {
      type: 'scoreQuiz';
      targetCount: number;
      quizKind: 'meanings' | 'photo' | 'realOrFake';
    };
export type Challenge = {
  week: ShopWeek;
  title: string;
  description: string;
  goal: ChallengeGoal;
};
export type MaterialType =
  'mineral' | 'variety' | 'rock' | 'mineraloid' | 'organic' | 'treated' | 'man-made';
export type CrystalSystem =
  | 'cubic'
  | 'tetragonal'
  | 'hexagonal'
  | 'trigonal'
  | 'orthorhombic'
  | 'monoclinic'
  | 'triclinic'
  | 'amorphous';
export type Habit =
  | 'point'
  | 'cluster'
  | 'prismatic'
  | 'cubic'
  | 'octahedral'
  | 'dodecahedral'
  | 'rhombohedral'
  | 'tabular'
  | 'bladed'
  | 'acicular'
  | 'fibrous'
  | 'rosette'
  | 'botryoidal'
  | 'banded'
  | 'geode'
  | 'granular'
  | 'veined'
  | 'massive'
  | 'fragment'
  | 'branching'
  | 'shell';
export type Lustre =
  | 'vitreous'
  | 'waxy'
  | 'pearly'
  | 'silky'
  | 'resinous'
  | 'greasy'
  | 'adamantine'
  | 'metallic'
  | 'submetallic'
  | 'dull';
export type CareRating = 'safe' | 'brief' | 'avoid';
export type HazardKind =
  | 'antimony'
  | 'arsenic'
  | 'asbestos'
  | 'copper'
  | 'lead'
  | 'mercury'
  | 'nickel'
  | 'other-toxic'
  | 'radioactive'
  | 'splinters'
  | 'sharp-edges'
  | 'strong-magnet';
export type Hazard = {
  kind: HazardKind;
  warning: string;
};
export type ImitationRisk = 'low' | 'medium' | 'high';
export type SimilarCrystal = {
  crystalId: string;
  difference: string;
};
export type CrystalPhoto = {
  url: string;
  thumbnailUrl: string;
  title: string;
  author: string;
  licence: string;
  sourceUrl: string | null;
};
export type Crystal = {
  id: string;
  name: string;
  aliases: string[];
  summary: string;
  materialType: MaterialType;
  parentSpecies: string | null;
  formula: string | null;
  /** Null for a rock or mixture. */
  system: CrystalSystem | null;
  habit: Habit;
  lustre: Lustre;
  hardnessMin: number;
  hardnessMax: number;
  colours: Colour[];
  illustrationColours: {
    primary: string;
    secondary: string;
  };
  locations: string[];
  formation: string;
  care: string;
  waterRating: CareRating;
  sunlightRating: CareRating;
  hazards: Hazard[];
  fakeChecks: string;
  imitationRisk: ImitationRisk;
  similarCrystals: SimilarCrystal[];
  folklore: string;
  folkloreThemes: FolkloreTheme[];
  chakras: Chakra[];
  zodiac: ZodiacSign[];
  birthMonths: number[];
  /** 1 is the most widely sold. */
  popularityTier: number;
  photos: CrystalPhoto[];
};
export type DailyQuestion = {
  id: string;
  text: string;
  /** An inactive question is listed only for past draws. */
  isActive: boolean;
};
export type DailyDraw = {
  date: string;
  crystalId: string;
  questionId: string | null;
  answer: string;
  answeredAt: string | null;
  /** The number of consecutive dates that end with this one. */
  streakAfter: number;
};
export type PrizeStatus = 'awarded' | 'inBasket' | 'redeemed' | 'expired';
export type Prize = {
  id: string;
  kind: PrizeKind;
  status: PrizeStatus;
  /** Null until staff assign a product. */
  productId: string | null;
  product: {
    title: string;
    crystalId: string | null;
    /** The first image, at the size of a product card. */
    thumbnailUrl: string | null;
  } | null;
  awardedAt: string;
  /** Null while the prize has no product. */
  expiresAt: string | null;
  /** The order that redeemed the prize. */
  orderId: string | null;
  /** When staff shipped it without an order. */
  shippedAt: string | null;
};
export type DailyDrawSyncResult = {
  streakDayCount: number;
  /** The stored draw for each uploaded date. */
  draws: DailyDraw[];
  /** The prize that this request awarded. */
  awardedPrize: Prize | null;
  /** Prizes that are earned but not yet awarded. */
  deferredPrizeCount: number;
  /** The first sync from this time awards a deferred prize. Null if there is none. */
  deferredUntil: string | null;
};
export type DailyDrawUpload = {
  /** The local date of the device, 2020-01-01 or later. */
  date: string;
  crystalId: string;
  /** Null if the device had no question to ask. */
  questionId: string | null;
  /** Empty until answered. */
  answer: string;
  /** When answer was last edited. For a non-empty answer it defaults to now. */
  answeredAt?: string | null;
};
export type FriendStatus = 'accepted' | 'incoming' | 'outgoing';
export type Friend = {
  customerId: string;
  displayName: string;
  status: FriendStatus;
};
export type PublicCustomer = {
  customerId: string;
  displayName: string;
};
export type LeaderboardEntry = {
  customerId: string;
  displayName: string;
  weekKey: string;
  /** Leaderboard points. They are not loyalty points. */
  points: number;
  /** Equal points share a rank: 1, 1, 3. */
  rank: number;
};
export type LeaderboardRule = {
  activity: 'dailyDraw' | 'prizeQuizAnswer' | 'practiceQuiz';
  description: string;
  pointsEach: number;
  /** What the caller has earned from this rule in the week. */
  earnedPoints: number;
};
export type Leaderboard = {
  week: ShopWeek;
  items: LeaderboardEntry[];
  rules: LeaderboardRule[];
};
export type LiveBasket = {
  liveSessionId: string;
  title: string;
  startsAt: string;
  /** The earliest deadline of its lines. */
  expiresAt: string;
  subtotalMinor: number;
  lines: BasketLine[];
};
export type LiveSessionStatus = 'scheduled' | 'live' | 'ended' | 'cancelled';
export type NextLiveSession = {
  id: string;
  title: string;
  /** The session is on from this time until it ends. */
  startsAt: string;
  status: LiveSessionStatus;
  endedAt: string | null;
  watchUrl: string | null;
  replayUrl: string | null;
  /** Those that the caller may see. Empty until the session ends. */
  featuredProductIds: string[];
  /** Corrects a countdown for the device’s clock. */
  serverTime: string;
};
export type LiveSession = {
  id: string;
  title: string;
  /** The session is on from this time until it ends. */
  startsAt: string;
  status: LiveSessionStatus;
  endedAt: string | null;
  watchUrl: string | null;
  replayUrl: string | null;
  /** Those that the caller may see. Empty until the session ends. */
  featuredProductIds: string[];
};
export type Product = {
  id: string;
  title: string;
  crystalId: string | null;
  /** The first image, at the size of a product card. */
  thumbnailUrl: string | null;
  description: string;
  deliveryName: string | null;
  priceMinor: number;
  currency: 'GBP';
  /** The units that are for sale, which excludes reserved units. */
  stock: number;
  imageUrls: string[];
  publicFrom: string;
  earlyAccessFrom: string;
  isSoldOut: boolean;
  isOneOfAKind: boolean;
  /** True until `publicFrom`. */
  isEarlyAccess: boolean;
};
export type LastLiveSession = {
  id: string;
  title: string;
  /** The session is on from this time until it ends. */
  startsAt: string;
  status: LiveSessionStatus;
  endedAt: string | null;
  watchUrl: string | null;
  replayUrl: string | null;
  /** Those that the caller may see. Empty until the session ends. */
  featuredProductIds: string[];
  featuredProducts: Product[];
};
export type Replay = {
  id: string;
  title: string;
  /** The session is on from this time until it ends. */
  startsAt: string;
  status: LiveSessionStatus;
  endedAt: string | null;
  watchUrl: string | null;
  replayUrl: string;
  /** Those that the caller may see. Empty until the session ends. */
  featuredProductIds: string[];
  /** The first featured product. */
  coverProduct: {
    title: string;
    crystalId: string | null;
    /** The first image, at the size of a product card. */
    thumbnailUrl: string | null;
  } | null;
};
export type NotificationKind = 'stockAlert' | 'liveReservation' | 'prize' | 'friend';
export type QueuedNotification = {
  /** Stable, and unique across every queue. A device shows each id once. */
  id: string;
  kind: NotificationKind;
  /** By kind, the id of a product, live reservation, prize or customer. */
  targetId: string;
  title: string;
  body: string;
  createdAt: string;
};
export type Checkout = {
  orderId: string;
  checkoutUrl: string;
};
export type OrderStatus = 'pending' | 'paid' | 'shipped' | 'cancelled';
export type OrderLine = {
  id: string;
  productId: string;
  title: string;
  crystalId: string | null;
  /** The first image, at the size of a product card. */
  thumbnailUrl: string | null;
  qty: number;
  unitPriceMinor: number;
  source: LineSource;
};
export type Order = {
  id: string;
  number: string;
  /** An order placed on the website has no lines. */
  origin: 'app' | 'website';
  status: OrderStatus;
  cancellationReason: ('expired' | 'replaced' | 'website') | null;
  /** True while staff have a problem with it to resolve. */
  isUnderReview: boolean;
  lines: OrderLine[];
  subtotalMinor: number;
  pointsRedeemed: number;
  totalMinor: number;
  placedAt: string;
  /** The payment deadline of a pending order. */
  expiresAt: string | null;
  paidAt: string | null;
  shippedAt: string | null;
  cancelledAt: string | null;
};
export type PointsEntryKind = 'websiteAdjustment' | 'staffAdjustment' | 'redemption' | 'refund';
export type PointsEntry = {
  id: string;
  kind: PointsEntryKind;
  pointsDelta: number;
  reason: string;
  orderId: string | null;
  createdAt: string;
};
export type Delivery = {
  name: string;
  /** The newest product, whose image and dates stand for them all. */
  product: Product;
};
export type QuizQuestion = {
  prompt: string;
  options: string[];
};
export type PrizeQuiz = {
  /** Differs every week. */
  id: string;
  title: string;
  description: string;
  kind: 'prize';
  questions: QuizQuestion[];
  maxAttemptCount: number;
  /** Null if staff will choose the product after the draw. */
  prizeProduct: {
    title: string;
    crystalId: string | null;
    /** The first image, at the size of a product card. */
    thumbnailUrl: string | null;
  } | null;
};
export type SolvedQuizQuestion = {
  prompt: string;
  options: string[];
  id: string;
  correctOptionIndex: number;
  explanation: string;
  /** The entry that supports the answer. The photo quiz shows its image. */
  crystalId: string;
};
export type PracticeQuiz = {
  /** Differs every week. */
  id: string;
  title: string;
  description: string;
  kind: 'meanings' | 'photo' | 'realOrFake';
  questions: SolvedQuizQuestion[];
};
export type Quiz = PrizeQuiz | PracticeQuiz;
export type QuizList = {
  week: ShopWeek;
  items: Quiz[];
};
export type QuizAttemptResult = {
  id: string;
  quizId: string;
  weekKey: string;
  optionIndexes: number[];
  score: number;
  total: number;
  finishedAt: string;
  bestScore: number;
  /** Null for a practice quiz. */
  remainingAttemptCount: number | null;
};
export type QuizAttempt = {
  id: string;
  quizId: string;
  weekKey: string;
  optionIndexes: number[];
  score: number;
  total: number;
  finishedAt: string;
};
export type QuizEntry = {
  quizId: string;
  /** Null if no score is stored. */
  bestAttempt: QuizAttempt | null;
  /** Null for a practice quiz. */
  remainingAttemptCount: number | null;
};
export type PrizeDraw = {
  quizId: string;
  weekKey: string;
  drawnAt: string;
  entrantCount: number;
  /** Null if nobody entered. */
  topScore: number | null;
  /** In quiz order. A question that the open prize quiz repeats is null. */
  questions: (SolvedQuizQuestion | null)[];
  /** The entry of the caller. */
  bestAttempt: QuizAttempt | null;
  /** Null unless the caller won. */
  prize: Prize | null;
};
export type ShopSettings = {
  messagingUrl: string | null;
  registrationUrl: string;
  passwordResetUrl: string;
  accountDeletionUrl: string;
  contactUrl: string;
  returnsUrl: string;
  privacyUrl: string;
  deliveryNote: string;
  promoterDetails: string;
  liveReservationHours: number;
  streakPrizeProductId: string | null;
};
export type UsageEventName =
  | 'app_opened'
  | 'crystal_viewed'
  | 'guide_filtered'
  | 'live_viewed'
  | 'replay_opened'
  | 'product_viewed'
  | 'basket_line_added'
  | 'checkout_started'
  | 'collection_item_saved'
  | 'wishlist_item_added'
  | 'backup_completed'
  | 'daily_card_drawn'
  | 'quiz_finished'
  | 'crystal_finder_finished'
  | 'card_shared';
