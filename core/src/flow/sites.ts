import { groupConnected } from '../collections';
import type { Coordinates } from '../location';
import { computeDistanceKm } from '../location';

/** About the size of a farmyard. */
const MAX_SITE_DISTANCE_KM = 0.1;

export interface SiteMember {
  coordinates: Coordinates;
  /** Null without a meter, or if the meter reports no serial number. */
  meterId: string | null;
}

export const hasSameMeter = (left: SiteMember, right: SiteMember): boolean =>
  left.meterId !== null && left.meterId === right.meterId;

const isSameSite = (left: SiteMember, right: SiteMember): boolean =>
  hasSameMeter(left, right) ||
  computeDistanceKm(left.coordinates, right.coordinates) <=
    MAX_SITE_DISTANCE_KM;

/**
 * Groups systems into sites, each with one grid connection. Different meters
 * prove nothing, since each inverter may have its own at the same connection.
 */
export const groupBySite = <Member extends SiteMember>(
  members: readonly Member[],
): Member[][] =>
  groupConnected(members, isSameSite).map(site =>
    // Keeps the order of `members`.
    members.filter(member => site.includes(member)),
  );

/** Whether only their location suggests that the members share a connection. */
export const isSiteAssumed = ([
  first,
  ...others
]: readonly SiteMember[]): boolean =>
  first !== undefined && others.some(other => !hasSameMeter(first, other));
