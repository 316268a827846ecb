"""The demo organization's sites, tablets, jobs, questions and associates."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from timecard.associates.models import Associate
from timecard.associates.operations import create_associate
from timecard.associates.schemas import AssociateCreate
from timecard.auth.identities import DeviceIdentity, load_device_identity
from timecard.auth.models import AdminUser
from timecard.auth.operations import create_owner_and_organization
from timecard.auth.schemas import SignupRequest
from timecard.database import db
from timecard.devices.operations import create_registration_code, register_device
from timecard.devices.schemas import RegistrationCodeCreate, RegistrationRequest
from timecard.jobs.models import Job
from timecard.organizations.models import Site
from timecard.organizations.operations import create_site, update_settings
from timecard.organizations.schemas import SettingsUpdate
from timecard.questions.models import Question

TIME_ZONE = "America/New_York"
NAMES = (
    "Maya Santos, Jon Weber, Amal Haddad, Pia Conti, Lena Okafor, Dev Kapoor, Tom Nguyen,"
    " Rosa Blanco, José Muñoz, Grace Kim, Marcus Reed, Ana Ferreira, Omar Siddiqui, Hana Sato,"
    " Luis Ortega, Chloe Martin, Isaac Mensah, Nadia Petrova, Ben Carter, Fatima Diallo,"
    " Ethan Brooks, Sofía Ramírez, Kwame Boateng, Mei Lin, Noah Fischer, Priya Nair,"
    " Diego Herrera, Emma Larsen, Yusuf Demir, Tara O'Connell, Victor Popescu, Aisha Rahman,"
    " Sam Whitaker, Inés Navarro, Caleb Johnson, Linh Tran, Andre Baptiste, Zoe Kowalski,"
    " María Guadalupe Hernández-Villanueva, Ravi Menon"
)
JOBS = [
    ("RCV", "Receiving", "job"),
    ("PCK", "Picking", "job"),
    ("PAK", "Packing", "job"),
    ("SHP", "Shipping", "job"),
    ("FRK", "Forklift", "job"),
    ("CC-410", "Returns", "costCenter"),
    ("CC-520", "Training", "costCenter"),
]
QUESTIONS = [
    {"text": "Were you injured at work today?", "type": "yesno", "flagged_answers": ["yes"]},
    {
        "text": "Did you get your full meal break?",
        "type": "choice",
        "options": ["Yes", "No, by my own choice", "No, I was asked to work"],
        "flagged_answers": ["No, I was asked to work"],
    },
    {"text": "Anything your supervisor should know?", "type": "text", "required": False},
]


@dataclass
class Workplace:
    owner: AdminUser
    devices: list[DeviceIdentity]
    jobs: list[Job]
    questions: list[Question]
    associates: list[Associate]


def create_workplace(email: str, password: str) -> Workplace:
    signup = SignupRequest(
        organization_name="Riverside Logistics", time_zone=TIME_ZONE, email=email, password=password
    )
    owner = create_owner_and_organization(signup)
    org_id = owner.org_id
    update_settings(org_id, SettingsUpdate(min_break_minutes=30))
    warehouse = db.session.scalars(select(Site).where(Site.org_id == org_id)).one()
    warehouse.name = "Riverside Warehouse"
    depot = create_site(org_id, "Northgate Depot")
    devices = [
        create_device(org_id, site, label)
        for site, label in (
            (warehouse, "Front entrance"),
            (warehouse, "Break room"),
            (depot, "Loading dock"),
        )
    ]
    jobs = [Job(org_id=org_id, code=code, name=name, type=kind) for code, name, kind in JOBS]
    questions = [
        Question(org_id=org_id, applies_to=["out"], order=index, **fields)
        for index, fields in enumerate(QUESTIONS)
    ]
    db.session.add_all([*jobs, *questions])
    associates = [
        create_associate(org_id, build_associate(index, name))
        for index, name in enumerate(NAMES.split(", "))
    ]
    return Workplace(owner, devices, jobs, questions, associates)


def create_device(org_id: UUID, site: Site, label: str) -> DeviceIdentity:
    code = create_registration_code(org_id, RegistrationCodeCreate(site_id=site.id)).code
    device = register_device(RegistrationRequest(code=code, label=label, app_version="0.1.0"))
    return load_device_identity(device.id)


def build_associate(index: int, name: str) -> AssociateCreate:
    has_email = index % 5 != 4
    return AssociateCreate(
        display_name=name,
        badge_id=f"{4201 + index:06}",
        email=f"associate{index + 1}@riverside.example" if has_email else None,
        payroll_id=f"E{1001 + index}",
    )
