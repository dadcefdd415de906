import { screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { extractAccessCode } from "../../domain/accounts";
import { pickDate, pressButton, pressOption, pressText, typeText } from "../support/interactions";
import { addMember, callAs, createTestOrganization, createTestUser } from "../support/organization";
import { navigateTo, renderApp } from "../support/renderApp";
import { addLicense } from "../support/server/records";
import { waitForServerRow, waitForServerRows } from "../support/serverRows";
import { setOnline } from "../support/userFlows";

let team;

beforeEach(async () => {
  team = await createTestOrganization();
});

function renderAsAdmin(route, params) {
  return renderApp({ user: team.admin, route, params });
}

describe("invites", () => {
  test("shares a code that admits lab staff to their lab", async () => {
    const { device } = await renderAsAdmin("InviteEditor");

    await typeText("Their name", "Sam Lee");
    await pressOption("Role", "Lab staff");
    await pressButton("Create invite code");
    await pressButton("Share code");

    const code = extractAccessCode(device.sharing.shareText.mock.calls[0][0]);
    const { member } = await callAs(await createTestUser(), "redeemInvite", {
      code,
      displayName: "Sam Lee",
    });
    expect(member).toMatchObject({ role: "lab", labId: team.lab.id });
  });

  test("invites staff of a lab that was added from the invite form", async () => {
    await renderAsAdmin("InviteEditor");
    await typeText("Their name", "Sam Lee");
    await pressOption("Role", "Lab staff");
    await pressButton("Lab");
    await pressButton("Add a lab");
    await typeText("Lab name", "Tidewater Labs");
    await typeText("Shipping address", "5 Example Wharf");
    await pressButton("Save lab");

    await pressButton("Lab");
    await pressText("Tidewater Labs");
    await pressButton("Create invite code");

    expect(await screen.findByText("Invite code for Sam Lee")).toBeOnTheScreen();
  });

  test("revokes an open invite", async () => {
    const invite = { inviteId: randomUUID(), inviteeName: "Sam Lee", role: "admin", labId: null };
    await callAs(team.admin, "createInvite", invite);
    await renderAsAdmin("Members");

    await pressButton("Revoke the invite for Sam Lee");
    await pressButton("Revoke invite");

    await screen.findByText("Invite revoked");
    expect(screen.queryByText("Sam Lee")).toBeNull();
  });

  test("reports that an invite needs a connection", async () => {
    const { device } = await renderAsAdmin("InviteEditor");

    await setOnline(device, false);

    expect(screen.getByText("You're offline. Connect to create an invite.")).toBeOnTheScreen();
  });
});

describe("members", () => {
  test("changes lab staff to an inspector", async () => {
    await renderAsAdmin("Members");

    await pressText("Priya Nair");
    await pressOption("Role", "Inspector");
    await pressButton("Save role");

    await waitForServerRow("members", team.labStaff.uid, { role: "inspector", labId: null });
  });

  test("deactivates a member", async () => {
    await renderAsAdmin("Members");
    await pressText("Dana Reyes");
    await pressButton("Deactivate member");
    await pressButton("Deactivate");

    expect(await screen.findByRole("heading", { name: "Deactivated" })).toBeOnTheScreen();
    await waitForServerRow("members", team.inspector.uid, { isActive: false });
  });

  test("reactivates a member", async () => {
    const { uid } = await addMember(team.orgId, { displayName: "Sam Lee", isActive: false });
    await renderAsAdmin("Members");

    await pressText("Sam Lee");
    await pressButton("Reactivate member");

    await waitForServerRow("members", uid, { isActive: true });
  });

  test("leaves Admin when an admin changes their own role", async () => {
    await addMember(team.orgId, { role: "admin" });
    await renderAsAdmin("MemberEditor", { memberId: team.admin.uid });

    await pressOption("Role", "Lab staff");
    await pressButton("Save role");
    await pressButton("Change my role");

    await screen.findByText("Role saved");
    expect(await screen.findByRole("heading", { name: "Lab inbox" })).toBeOnTheScreen();
  });

  test("explains that the last admin cannot change role", async () => {
    await renderAsAdmin("MemberEditor", { memberId: team.admin.uid });

    await pressOption("Role", "Inspector");
    await pressButton("Save role");
    await pressButton("Change my role");

    expect(await screen.findByText(/Your organization needs an admin/)).toBeOnTheScreen();
  });
});

describe("licenses", () => {
  test("lists expiring licenses first", async () => {
    await addLicense(team.inspector, { kind: "Kind valid", expiresOn: "2031-01-01" });
    await addLicense(team.inspector, { kind: "Kind expired", expiresOn: "2029-12-01" });
    await addLicense(team.inspector, { kind: "Kind expiring", expiresOn: "2030-01-20" });
    const { device } = await renderAsAdmin();
    device.setTime("2030-01-08T15:00:00Z");

    await navigateTo("Licenses");

    const kinds = (await screen.findAllByText(/^Kind /)).map((text) => text.props.children);
    expect(kinds).toEqual(["Kind expiring", "Kind expired", "Kind valid"]);
  });

  test("adds a license that another member owns", async () => {
    await renderAsAdmin("Licenses");

    await pressButton("Add license");
    await pressButton("Member");
    await pressText("Dana Reyes");
    await pressButton("Lead Inspector");
    await typeText("License number", "LI-77");
    await typeText("Issued by", "EPA");
    await pickDate("Expiration date", "2099-01-31");
    await pressButton("Save license");

    await waitForServerRows("licenses", { orgId: team.orgId, number: "LI-77" }, [
      { kind: "Lead Inspector", ownerId: team.inspector.uid },
    ]);
  });

  test("deletes another member's license", async () => {
    const license = await addLicense(team.inspector);
    await renderAsAdmin("LicenseEditor", { licenseId: license.id });

    await pressButton("Delete license");
    await pressButton("Delete");

    await waitForServerRow("licenses", license.id, { deleted: true });
  });

  test("shows the guard to an inspector who opens another member's license", async () => {
    const params = { memberId: team.admin.uid };

    await renderApp({ user: team.inspector, route: "LicenseEditor", params });

    expect(await screen.findByText("For admins only")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Save license" })).toBeNull();
  });
});

test("shows the organization's saved contact details on Admin", async () => {
  await renderAsAdmin("Admin");

  await pressText("Organization details");
  await typeText("Phone", "(973) 555-0142");
  await pressButton("Save details");

  expect(await screen.findByText("(973) 555-0142")).toBeOnTheScreen();
});
