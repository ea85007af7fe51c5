from datetime import timedelta

from sqlalchemy import delete

from chalkline.common.clock import get_current_time
from chalkline.infra.database import get_session
from chalkline.infra.scheduler import Job
from chalkline.modules.auth.models import AuthSession, SignInAttempt, SocketConnection
from chalkline.modules.auth.rate_limit import ATTEMPT_WINDOW


def purge_expired_auth_records() -> None:
    session = get_session()
    now = get_current_time()
    session.execute(delete(SocketConnection).where(SocketConnection.expires_at < now))
    session.execute(delete(AuthSession).where(AuthSession.expires_at < now))
    session.execute(delete(SignInAttempt).where(SignInAttempt.at < now - ATTEMPT_WINDOW))


JOBS = [Job(purge_expired_auth_records, timedelta(hours=1))]
