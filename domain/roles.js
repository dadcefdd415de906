export const ADMIN_ROLES = ["admin"];
export const INSPECTING_ROLES = ["admin", "inspector"];
export const LAB_ROLES = ["lab"];
export const ALL_ROLES = ["admin", "inspector", "lab"];
