"""Builds import files and sends them."""

from io import BytesIO

from openpyxl import Workbook


def send_file(tenant, content, **query):
    content = content.encode() if isinstance(content, str) else content
    data = {"file": (BytesIO(content), "staff")}
    return tenant.client.post("/associates/import", data=data, query_string=query)


def build_workbook(*rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    stream = BytesIO()
    workbook.save(stream)
    return stream.getvalue()


def list_associates(tenant):
    return tenant.client.get("/associates").json["items"]


def get_names_by_badge(tenant):
    return {item["badgeId"]: item["displayName"] for item in list_associates(tenant)}


def get_counts(response):
    outcomes = ("added", "updated", "unchanged", "refused")
    return {key: response.json[key]["count"] for key in outcomes if response.json[key]["count"]}


def list_refusals(response):
    return [
        (row["rowNumber"], row["refusal"]["cause"], row["refusal"]["field"])
        for row in response.json["refused"]["rows"]
    ]
