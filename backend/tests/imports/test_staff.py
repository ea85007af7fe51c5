from chalkline.common.current_user import Role
from chalkline.modules.users.models import User
from tests.auth.support import sign_in
from tests.imports.support import list_errors, send_file
from tests.support.database import list_records


def import_staff(client, row):
    return send_file(client, f"name,username,roles\n{row}\n", operation="staff")


def test_imported_user_has_roles_and_no_password(admin_client):
    import_staff(admin_client, "Mei Lin,Mei.Lin,teacher / Duty Officer")

    [user] = list_records(User, username="mei.lin")
    assert (user.roles, user.password_hash) == ([Role.TEACHER, Role.OFFICER], None)


def test_updated_user_keeps_the_password(admin_client, anonymous_client, driver):
    import_staff(admin_client, "Samuel Ortiz,sam.ortiz,Driver")

    assert sign_in(anonymous_client).json["account"]["user"]["displayName"] == "Samuel Ortiz"


def test_unknown_role_is_refused(admin_client):
    assert list_errors(import_staff(admin_client, "Mei Lin,mei,Cook")) == [
        (2, "roles", "Use Driver, Teacher, Officer or Admin, with commas between them.")
    ]


def test_admin_cannot_remove_the_own_role(admin_client):
    assert list_errors(import_staff(admin_client, "Grace Okafor,grace.okafor,Teacher")) == [
        (2, "roles", "You can’t remove your own administrator role here.")
    ]
