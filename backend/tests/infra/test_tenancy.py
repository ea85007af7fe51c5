from uuid import uuid4

import pytest
from sqlalchemy import delete, func, select, update

from chalkline.common.current_user import Role
from chalkline.infra.database import Model, get_session
from chalkline.infra.tenancy import TenantModel, set_tenant
from chalkline.modules.users.models import User
from tests.support.factories import create_school, create_user


@pytest.fixture
def tenant_session(app, school, driver):
    create_user(create_school(), Role.ADMIN)
    with app.app_context():
        set_tenant(school.id)
        yield get_session()


def test_select_is_scoped(tenant_session):
    assert tenant_session.scalars(select(User.username)).all() == ["sam.ortiz"]


def test_reused_statement_is_scoped_to_the_current_school(tenant_session):
    statement = select(User.username)
    tenant_session.execute(statement)

    set_tenant(uuid4())

    assert tenant_session.scalars(statement).all() == []


def test_subquery_is_scoped(tenant_session):
    assert tenant_session.scalar(select(func.count()).select_from(select(User.id).subquery())) == 1


@pytest.mark.parametrize("statement", [update(User).values(is_active=False), delete(User)])
def test_bulk_write_is_scoped(tenant_session, statement):
    assert tenant_session.execute(statement).rowcount == 1


def test_only_listed_tables_lack_the_tenant_scope(app):
    models = [mapper.class_ for mapper in Model.registry.mappers]

    table_names = {model.__tablename__ for model in models if not issubclass(model, TenantModel)}

    assert table_names == {"schools", "idempotency_records", "sign_in_attempts"}
