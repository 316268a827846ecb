from uuid import UUID

from sqlalchemy import select

from timecard.api.pagination import Page, PageQuery, fetch_page
from timecard.clock import get_current_time
from timecard.database import assign_attributes, db, get_org_row, translate_constraint_errors
from timecard.devices.operations import delete_unlisted_devices
from timecard.errors import ConflictError, InvalidFieldError
from timecard.live.changes import record_change
from timecard.organizations.models import Language, Organization, Site
from timecard.organizations.schemas import SettingsUpdate

FIRST_SITE_NAMES: dict[Language, str] = {"en": "Main site", "es": "Sitio principal"}


def create_organization(name: str, time_zone: str, language: Language = "en") -> Organization:
    organization = Organization(name=name, time_zone=time_zone, default_language=language)
    db.session.add(organization)
    db.session.flush()
    create_site(organization.id, FIRST_SITE_NAMES[language])
    return organization


def get_organization(org_id: UUID) -> Organization:
    return db.session.get_one(Organization, org_id)


def update_settings(org_id: UUID, changes: SettingsUpdate) -> Organization:
    organization = get_organization(org_id)
    error = InvalidFieldError({"allowBadge": "allowBadge, allowQr or allowHid must be true"})
    with translate_constraint_errors({"ck_organizations_identification_method": error}):
        assign_attributes(organization, changes.get_set_values())
    record_change(org_id, "settings")
    return organization


def reset_roster(org_id: UUID) -> None:
    """Make each tablet's next refresh a full one; a delta cannot express a deleted row."""
    get_organization(org_id).roster_reset_at = get_current_time()


def list_sites(org_id: UUID, query: PageQuery) -> Page[Site]:
    return fetch_page(select(Site).where(Site.org_id == org_id), [Site.name], query)


def create_site(org_id: UUID, name: str) -> Site:
    return save_site(Site(org_id=org_id), name)


def rename_site(org_id: UUID, site_id: UUID, name: str) -> Site:
    return save_site(get_org_row(Site, org_id, site_id), name)


def save_site(site: Site, name: str) -> Site:
    error = ConflictError("site_name_in_use", f"name {name!r} belongs to another site")
    with translate_constraint_errors({"uq_sites_org_id_name": error}):
        site.name = name
        db.session.add(site)
    record_change(site.org_id, "sites")
    return site


def delete_site(org_id: UUID, site_id: UUID) -> None:
    # Locking every site keeps two concurrent deletions from removing the last two.
    sites = db.session.scalars(
        select(Site).where(Site.org_id == org_id).order_by(Site.id).with_for_update()
    ).all()
    site = get_org_row(Site, org_id, site_id)
    if len(sites) == 1:
        raise ConflictError("last_site", f"Site {site_id} is the organization's only site")
    delete_unlisted_devices(org_id)
    error = ConflictError("site_in_use", f"Site {site_id} has devices")
    with translate_constraint_errors({"fk_devices_org_id_site_id": error}):
        db.session.delete(site)
    record_change(org_id, "sites")
