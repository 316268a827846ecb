"""Seeds the demo organization if it is missing, and prints how to use it as JSON."""

import json
from pathlib import Path
from random import Random

from sqlalchemy import select

from dev.server.app import create_development_app
from dev.server.demo.history import create_punch_history, create_shifts
from dev.server.demo.workplace import create_workplace
from timecard.associates.models import Associate
from timecard.auth.operations import find_admin_by_email
from timecard.database import db
from timecard.devices.operations import create_registration_code
from timecard.devices.schemas import RegistrationCodeCreate
from timecard.organizations.models import Site

LOGIN = json.loads((Path(__file__).parents[2] / "demoLogin.json").read_text())


def main() -> None:
    owner = find_admin_by_email(LOGIN["email"])
    if owner is None:
        random = Random(1)
        workplace = create_workplace(LOGIN["email"], LOGIN["password"])
        create_punch_history(workplace, create_shifts(workplace), random)
        owner = workplace.owner
    site = db.session.scalars(
        select(Site).where(Site.org_id == owner.org_id).order_by(Site.name.desc())
    ).first()
    request = RegistrationCodeCreate(site_id=site.id)
    registration_code = create_registration_code(owner.org_id, request)
    associates = db.session.scalars(
        select(Associate)
        .where(Associate.org_id == owner.org_id, Associate.active, Associate.status == "off")
        .order_by(Associate.badge_id)
        .limit(3)
    )
    badges = [{"name": item.display_name, "badgeId": item.badge_id} for item in associates]
    db.session.commit()
    print(json.dumps({**LOGIN, "registrationCode": registration_code.code, "badges": badges}))


with create_development_app().app_context():
    main()
