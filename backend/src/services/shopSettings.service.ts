import type { AppContext } from '../config/context.ts';
import { memoizeByDatabase, runTransaction } from '../config/database.ts';
import { shopSettings } from '../models/shopSettings.model.ts';
import type { ShopSettings } from '../validators/shopSettings.validator.ts';

const getSettingsQuery = memoizeByDatabase((database) =>
  database.select().from(shopSettings).prepare(),
);

function getDefaultSettings({ environment: { WEBSITE_URL } }: AppContext): ShopSettings {
  return {
    messagingUrl: null,
    registrationUrl: `${WEBSITE_URL}/register`,
    passwordResetUrl: `${WEBSITE_URL}/reset-password`,
    accountDeletionUrl: `${WEBSITE_URL}/delete-account`,
    contactUrl: `${WEBSITE_URL}/contact`,
    returnsUrl: `${WEBSITE_URL}/returns`,
    privacyUrl: `${WEBSITE_URL}/privacy`,
    deliveryNote: 'Delivery is worked out at checkout.',
    promoterDetails: `Fernstone, ${WEBSITE_URL}`,
    liveReservationHours: 24,
    streakPrizeProductId: null,
  };
}

export function getShopSettings(context: AppContext): ShopSettings {
  const rows = getSettingsQuery(context.database).all();
  return {
    ...getDefaultSettings(context),
    ...Object.fromEntries(rows.map((row) => [row.name, row.value])),
  };
}

/** Stores only values that differ from their defaults, so default links follow `WEBSITE_URL`. */
export function updateShopSettings(context: AppContext, changes: Partial<ShopSettings>): void {
  const defaultSettings: Record<string, unknown> = getDefaultSettings(context);
  const rows = Object.entries({ ...getShopSettings(context), ...changes })
    .filter(([name, value]) => value !== defaultSettings[name])
    .map(([name, value]) => ({ name, value }));
  runTransaction(context.database, () => {
    context.database.delete(shopSettings).run();
    for (const row of rows) context.database.insert(shopSettings).values(row).run();
  });
}
