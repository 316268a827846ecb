def list_dates(tenant, **query):
    items = tenant.client.get("/shifts", query_string=query).json["items"]
    return [shift["date"] for shift in items]


def deactivate_associate(tenant, associate):
    tenant.client.patch(f"/associates/{associate['id']}", json={"active": False})
