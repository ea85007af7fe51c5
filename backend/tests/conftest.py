import pytest
from sqlalchemy import text

from chalkline.app import create_app
from chalkline.common.current_user import Role
from chalkline.infra.database import Model
from dev.server.databases import create_temporary_database
from dev.server.fake_push_gateway import FakePushGateway
from dev.server.fake_receipt_verifier import FakeReceiptVerifier
from dev.server.settings import create_dev_settings
from tests.support.clients import ApiClient, create_user_client
from tests.support.database import session
from tests.support.factories import create_class, create_school, create_student, create_user

pytest_plugins = ["tests.chat.fixtures", "tests.trips.fixtures"]


@pytest.fixture(scope="session")
def app(tmp_path_factory):
    with create_temporary_database() as database_url:
        settings = create_dev_settings(database_url, tmp_path_factory.mktemp("uploads"))
        app = create_app(settings, FakePushGateway(), FakeReceiptVerifier())
        app.test_client_class = ApiClient
        engine = app.extensions["engine"]
        session.configure(bind=engine.execution_options(isolation_level="AUTOCOMMIT"))
        yield app
        engine.dispose()


@pytest.fixture(autouse=True)
def delete_all_rows(app):
    yield
    session.remove()
    tables = reversed(Model.metadata.sorted_tables)
    session.execute(text("".join(f"DELETE FROM {table.name};" for table in tables)))
    session.remove()


@pytest.fixture
def push_gateway(app):
    app.extensions["push_gateway"].clear_records()
    return app.extensions["push_gateway"]


@pytest.fixture
def school():
    return create_school(code="MAPLE")


@pytest.fixture
def driver(school):
    return create_user(school, Role.DRIVER, username="sam.ortiz", display_name="Sam Ortiz")


@pytest.fixture
def teacher(school):
    return create_user(school, Role.TEACHER, username="nadia.karim", display_name="Nadia Karim")


@pytest.fixture
def officer(school):
    return create_user(school, Role.OFFICER, username="owen.price", display_name="Owen Price")


@pytest.fixture
def admin(school):
    return create_user(school, Role.ADMIN, username="grace.okafor", display_name="Grace Okafor")


@pytest.fixture
def school_class(school, teacher):
    return create_class(school, teacher)


@pytest.fixture
def student(school_class):
    return create_student(school_class)


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def driver_client(app, driver):
    return create_user_client(app, driver)


@pytest.fixture
def teacher_client(app, teacher):
    return create_user_client(app, teacher)


@pytest.fixture
def officer_client(app, officer):
    return create_user_client(app, officer)


@pytest.fixture
def admin_client(app, admin):
    return create_user_client(app, admin)


@pytest.fixture
def other_school_client(app):
    """The client of a user who has every role in another school."""
    return create_user_client(app, create_user(create_school(), *Role))
