from chalkline.infra.database import get_session
from chalkline.modules.users.models import User
from chalkline.modules.users.schemas import CreateUserRequest


def create_user(request: CreateUserRequest) -> User:
    """Create a user without a password in the current tenant."""
    user = User(username=request.username, display_name=request.display_name, roles=request.roles)
    get_session().add(user)
    get_session().flush()
    return user
