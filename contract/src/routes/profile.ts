import { z } from 'zod';
import { PUBLIC_READS, READS, WRITES, type Rate } from '../core/rates';
import type { Refusals, Route } from '../core/route';
import { line, paragraph } from '../core/text';
import { ById, HOUR, Instant, MINUTE, optionalQuery, wholeNumber } from '../core/values';

/** Only append: an interest's position is its bit in stored masks. */
// prettier-ignore
export const INTERESTS = [
  'coffee', 'cooking', 'barbecue', 'fitness', 'walking', 'running', 'cycling', 'fishing', 'hunting', 'sports',
  'motorsport', 'music', 'movies', 'gaming', 'cards', 'reading', 'podcasts', 'photography', 'pets', 'family', 'faith',
  'mechanics', 'business', 'languages',
] as const;
export const Interest = z.enum(INTERESTS, 'Pick an interest from the list');
export type Interest = z.infer<typeof Interest>;

// prettier-ignore
export const TRUCK_TYPES = [
  'dry-van', 'reefer', 'flatbed', 'tanker', 'container', 'car-hauler', 'dump', 'livestock', 'heavy-haul', 'box-truck',
  'other',
] as const;
export const TruckType = z.enum(TRUCK_TYPES, 'Pick a truck type from the list');
export type TruckType = z.infer<typeof TruckType>;

export const Visibility = z.enum(['hidden', 'radius', 'all'], 'Choose hidden, radius or all');
export type Visibility = z.infer<typeof Visibility>;

export const Units = z.enum(['km', 'mi'], 'Choose km or mi');
export type Units = z.infer<typeof Units>;

const Switch = z.boolean('Give true or false');

export const NotificationSwitches = z.object({ messages: Switch, friends: Switch, activities: Switch });
export type NotificationSwitches = z.infer<typeof NotificationSwitches>;

export const NAME_LENGTH = { min: 2, max: 30 } as const;
export const BIO_LENGTH = { min: 0, max: 300 } as const;
export const INTEREST_COUNT = { min: 1, max: 10 } as const;
export const RADIUS_KM = { min: 3, max: 50 } as const;
export const VISIBLE_FOR_MIN = { min: 1, max: 30 * 24 * 60 } as const;
export const PHOTO_LIMIT = {
  bytes: 15 * 1024 * 1024,
  pixels: 110_000_000,
  /** A progressive JPEG or an interlaced PNG has to be held in memory whole. */
  progressivePixels: 50_000_000,
  /** The long side over the short one. */
  aspect: 50,
} as const;

/** Changes that only protect a driver have a count of their own, and hiding has none. */
export const SAFEGUARD_CHANGES: Rate = { name: 'safeguard-changes', count: 60, perMs: MINUTE };

export const Me = z.object({
  id: z.string(),
  /** Rises with each change, `located` included. A timer that runs out is the exception: see `exposureAt`. */
  revision: z.int(),
  email: z.string().nullable(),
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  bio: z.string(),
  interests: z.array(Interest),
  truckType: TruckType.nullable(),
  visibility: Visibility,
  radiusKm: z.int(),
  visibleUntil: Instant.nullable(),
  hideOnDeparture: z.boolean(),
  /** The server holds a fresh point. */
  located: z.boolean(),
  wideBlur: z.boolean(),
  hasPrivatePlaces: z.boolean(),
  /** Rises when a private place is added, so that another device can tell that it lacks one. */
  privatePlacesAdded: z.int(),
  units: Units,
  mailNotices: z.boolean(),
  notifications: NotificationSwitches,
  role: z.enum(['driver', 'moderator']),
  status: z.enum(['active', 'suspended', 'deleting']),
  profileComplete: z.boolean(),
  createdAt: Instant,
});
export type Me = z.infer<typeof Me>;

const PICK_INTERESTS = `Pick ${INTEREST_COUNT.min} to ${INTEREST_COUNT.max} interests`;

export const ProfileFields = z.object({
  displayName: line(NAME_LENGTH),
  bio: paragraph(BIO_LENGTH),
  interests: z
    .array(Interest, PICK_INTERESTS)
    .overwrite((picked) => [...new Set(picked)])
    .min(INTEREST_COUNT.min, PICK_INTERESTS)
    .max(INTEREST_COUNT.max, PICK_INTERESTS),
  truckType: TruckType.nullable(),
});
export type ProfileFields = z.infer<typeof ProfileFields>;

export const MeChanges = ProfileFields.extend({
  visibility: Visibility,
  radiusKm: wholeNumber(RADIUS_KM, `Choose a radius of ${RADIUS_KM.min} to ${RADIUS_KM.max} whole kilometres`),
  visibleUntil: z.iso
    .datetime({ offset: true, message: 'Give a time with its offset' })
    .refine((time) => new Date(time).getUTCFullYear() <= 9999, 'Choose an earlier time')
    .nullable(),
  visibleForMin: wholeNumber(VISIBLE_FOR_MIN, `Choose ${VISIBLE_FOR_MIN.min} to ${VISIBLE_FOR_MIN.max} whole minutes`)
    .nullable()
    .describe("Sets `visibleUntil` from the server's clock. Null ends the timer"),
  hideOnDeparture: Switch,
  wideBlur: Switch,
  hasPrivatePlaces: Switch,
  privatePlaceAdded: Switch.describe('True adds one to `privatePlacesAdded`, and sets `hasPrivatePlaces`'),
  units: Units,
  mailNotices: Switch,
  notifications: NotificationSwitches.partial(),
}).partial();
export type MeChanges = z.infer<typeof MeChanges>;

export const PhotoSize = z.enum(['small', 'large']);
export type PhotoSize = z.infer<typeof PhotoSize>;

export const profileRefusals = {
  not_located: [409, '"Only at this stop" needs your location first'],
  photo_unreadable: [400, 'That file is not a photo that we can read. Use a JPEG, PNG or WebP'],
  photo_too_large: [
    413,
    `Use a photo of at most ${PHOTO_LIMIT.bytes / 2 ** 20} MB and ${PHOTO_LIMIT.pixels / 1e6} megapixels`,
  ],
} as const satisfies Refusals;

export const profileRoutes = {
  getMe: { method: 'GET', path: '/me', access: 'account', rate: READS, summary: 'Your own account', response: Me },
  updateMe: {
    method: 'PUT',
    path: '/me',
    access: 'active',
    rate: { name: 'profile-changes', count: 60, perMs: MINUTE, reason: 'Too many changes' },
    countedByHandler: true,
    summary: 'Change the given fields of your profile, visibility and settings',
    body: MeChanges,
    response: Me,
  },
  setPhoto: {
    method: 'PUT',
    path: '/me/photo',
    access: 'active',
    rate: { name: 'photo-uploads', count: 100, perMs: HOUR, reason: 'Too many photos' },
    summary: 'Set your photo',
    upload: 'photo',
    response: Me,
  },
  removePhoto: {
    method: 'DELETE',
    path: '/me/photo',
    access: 'active',
    rate: { ...WRITES, name: 'photo-removals' },
    summary: 'Remove your photo',
    response: Me,
  },
  getPhoto: {
    method: 'GET',
    path: '/photos/:id',
    access: 'public',
    rate: PUBLIC_READS,
    summary: 'A photo, at the unguessable address given in `photoUrl`',
    params: ById,
    query: z.object({ size: optionalQuery(PhotoSize) }),
    produces: 'image/jpeg',
  },
} as const satisfies Record<string, Route>;

export interface ProfilePushes {
  /** To each of the driver's devices. */
  'me:changed': Me;
}
