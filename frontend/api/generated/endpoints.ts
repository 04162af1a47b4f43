import { baseApi as api } from '../baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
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
    listCrystals: build.query<ListCrystalsApiResponse, ListCrystalsApiArg>({
      query: () => ({ url: `/crystals` }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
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
export type ListCrystalsApiResponse = /** status 200 Success */ {
  items: Crystal[];
};
export type ListCrystalsApiArg = void;
export type GetHealthApiResponse = /** status 200 Success */ {
  status: 'ok';
};
export type GetHealthApiArg = void;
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
  itemIds: string[];
  wishlistCrystalIds: string[];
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
export type NotificationKind = 'stockAlert' | 'liveReservation' | 'prize' | 'order' | 'friend';
export type QueuedNotification = {
  /** Stable, and unique across every queue. A device shows each id once. */
  id: string;
  kind: NotificationKind;
  /** By kind, the id of a product, live reservation, prize, order or customer. */
  targetId: string;
  title: string;
  body: string;
  createdAt: string;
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
