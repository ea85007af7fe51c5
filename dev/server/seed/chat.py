"""The demo school's groups, direct chats and parent threads."""

from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from sqlalchemy import update
from werkzeug.datastructures import FileStorage

from chalkline.common.clock import get_current_time
from chalkline.infra.database import get_session
from chalkline.modules.attachments.schemas import AttachmentReference
from chalkline.modules.attachments.service import create_attachment
from chalkline.modules.chat.conversations import open_direct_chat, open_guardian_threads
from chalkline.modules.chat.models import (
    Conversation,
    ConversationKind,
    ConversationMember,
    Message,
    MessageKind,
)
from chalkline.modules.chat.schemas import MessageContent
from chalkline.modules.chat.service import Sender, store_message
from chalkline.modules.students.models import Guardian
from chalkline.modules.users.models import User
from dev.server.seed.chat_files import MELODY_METADATA, draw_consent_form, synthesize_melody
from dev.server.seed.demo_school import DemoSchool
from dev.server.seed.pictures import draw_museum

DAY_MINUTES = 24 * 60


def seed_chat(demo: DemoSchool) -> None:
    _seed_groups(demo)
    _seed_direct_chats(demo)
    _seed_guardian_threads(demo)


def _seed_groups(demo: DemoSchool) -> None:
    nadia, tom, mei, grace = (
        demo.users[name] for name in ["nadia.karim", "tom.berg", "mei.lin", "grace.okafor"]
    )
    group = _add_group("Year 5 teachers", nadia, [tom, mei, demo.users["priya.nair"]])
    _add_message(group, mei, DAY_MINUTES, "We meet here.", file=("Museum.jpg", draw_museum()))
    _add_message(group, mei, DAY_MINUTES - 1, "Opening times: https://example.org/museum")
    _add_message(group, tom, 21, "Is the museum trip still on for Thursday?")
    _add_message(group, nadia, 18, "Yes, it was approved this morning. I’ll ring them at lunch.")
    _add_message(group, mei, 11, file=("Voice.wav", synthesize_melody()), kind=MessageKind.VOICE)
    _add_message(
        group, tom, 8, "This goes home today.", file=("Consent form.pdf", draw_consent_form())
    )

    colleagues = [user for user in demo.users.values() if user is not grace]
    group = _add_group("Whole school", grace, colleagues)
    _add_message(group, grace, 2 * DAY_MINUTES, "Fire drill on Friday at 10:15.")
    get_session().execute(
        update(ConversationMember)
        .filter_by(conversation_id=group.id)
        .values(last_read_sequence=group.last_sequence)
    )


def _seed_direct_chats(demo: DemoSchool) -> None:
    sam, grace, nadia, owen = (
        demo.users[name] for name in ["sam.ortiz", "grace.okafor", "nadia.karim", "owen.price"]
    )
    chat = open_direct_chat(demo.school.id, sam.id, grace.id)
    _add_message(chat, grace, 55, "Are the roadworks still there?")
    _add_message(chat, sam, 50, "Yes, until Friday. I’ll leave five minutes early.")

    chat = open_direct_chat(demo.school.id, nadia.id, owen.id)
    _add_message(chat, owen, DAY_MINUTES + 9, "A blue coat was left at the gate. One of yours?")
    _add_message(chat, nadia, DAY_MINUTES + 4, "It is, thank you. I’ll collect it.")


def _seed_guardian_threads(demo: DemoSchool) -> None:
    nadia = demo.users["nadia.karim"]
    for student_name, age_minutes, question, reply in [
        ("Adam Reed", 40, "Adam has the dentist at 14:00. May I collect him?", "Of course."),
        (
            "Maximiliana Featherstonehaugh-Villanueva",
            3 * DAY_MINUTES,
            "Does she need a packed lunch on Thursday?",
            "Yes please, and a raincoat.",
        ),
    ]:
        guardian = demo.guardians[student_name][0]
        [thread] = open_guardian_threads(demo.school.id, nadia.id, [guardian.id])
        _add_message(thread, guardian, age_minutes, question)
        _add_message(thread, nadia, age_minutes - 6, reply)


def _add_group(name: str, creator: User, colleagues: list[User]) -> Conversation:
    group = Conversation(kind=ConversationKind.GROUP, name=name, creator_id=creator.id)
    get_session().add(group)
    get_session().flush()
    get_session().add_all(
        ConversationMember(conversation_id=group.id, user_id=user.id, last_read_sequence=1)
        for user in [creator, *colleagues]
    )
    text = f"{creator.display_name} created the group"
    _add_message(group, creator, 9 * DAY_MINUTES, text, kind=MessageKind.SYSTEM)
    return group


def _add_message(
    conversation: Conversation,
    author: User | Guardian,
    age_minutes: int,
    text: str = "",
    *,
    file: tuple[str, bytes] | None = None,
    kind: MessageKind = MessageKind.TEXT,
) -> None:
    """Add a past message, up to which `author` has read. `file` is a name and its content."""
    references = []
    if file:
        file_name, file_content = file
        upload = FileStorage(BytesIO(file_content), file_name)
        attachment = create_attachment(
            uuid4(), upload, school_id=author.school_id, uploader_id=author.id
        )
        references.append(AttachmentReference(id=attachment.id))
    voice = MELODY_METADATA if kind is MessageKind.VOICE else None
    content = MessageContent(text=text, attachments=references, voice=voice)
    sender = Sender(author.id, author.display_name if isinstance(author, User) else author.name)
    message = store_message(conversation, sender, kind, content, uuid4())

    sent_at = get_current_time() - timedelta(minutes=age_minutes)
    get_session().execute(update(Message).filter_by(id=message.id).values(sent_at=sent_at))
    get_session().execute(
        update(ConversationMember)
        .filter_by(conversation_id=conversation.id, user_id=author.id)
        .values(last_read_sequence=message.sequence)
    )
