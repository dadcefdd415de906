import sortBy from "lodash/sortBy";
import { useMemo } from "react";

import { deleteLicense, saveLicense } from "../database/licenses";
import { groupLicensesByExpiry } from "../domain/licenses";
import { useDatabase } from "./useDatabase";
import { useMembers } from "./useMembers";
import { useToday } from "./useNow";
import { useRow, useRows } from "./useRows";

/** Returns the licenses of `memberId`, the earliest expiry first. */
export function useMemberLicenses(memberId) {
  const { rows, isLoading } = useRows("licenses");
  const licenses = useMemo(() => {
    const memberLicenses = rows.filter((license) => license.memberId === memberId);
    return sortBy(memberLicenses, "expiresOn");
  }, [rows, memberId]);
  return { licenses, isLoading };
}

export function useMyLicenses() {
  return useMemberLicenses(useDatabase().uid);
}

/** Returns the `expiring`, `expired` and `valid` licenses of the active members. Admins only. */
export function useOrganizationLicenses() {
  const { rows, isLoading } = useRows("licenses");
  const { activeMembers } = useMembers();
  const today = useToday();
  const groups = useMemo(() => {
    const memberIds = new Set(activeMembers.map((member) => member.id));
    const licenses = rows.filter((license) => memberIds.has(license.memberId));
    return groupLicensesByExpiry(licenses, today);
  }, [rows, activeMembers, today]);
  return { ...groups, isLoading };
}

export function useLicense(licenseId) {
  const { row: license, isLoading } = useRow("licenses", licenseId);
  return { license, isLoading };
}

export function useLicenseActions() {
  const database = useDatabase();
  return {
    saveLicense: (values) => saveLicense(database, values),
    deleteLicense: (license) => deleteLicense(database, license),
  };
}
