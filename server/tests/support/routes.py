"""The application's routes and their OpenAPI operations."""

from fastapi.routing import iter_route_contexts

from haulslip.main import build_api

API = build_api()
OPENAPI = API.openapi()
# A WebSocket route and a mounted application have no methods.
ALL_ROUTES = {
    (method, route.path or route.original_route.path)
    for route in iter_route_contexts(API.routes)
    for method in route.methods or ["WEBSOCKET"]
}
OPERATIONS = {
    (method.upper(), path): operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}


def is_dispatch_path(path):
    return path.startswith("/dispatch/")


def resolve_schema(schema):
    if "$ref" not in schema:
        return schema
    return OPENAPI["components"]["schemas"][schema["$ref"].rpartition("/")[2]]


def get_body_schema(method, path):
    """Return the schema of the route's JSON body, or None if it takes none."""
    request_body = OPERATIONS[method, path].get("requestBody", {})
    if content := request_body.get("content", {}).get("application/json"):
        return resolve_schema(content["schema"].get("anyOf", [content["schema"]])[0])
    return None


def get_example_body(method, path):
    schema = get_body_schema(method, path)
    return schema and schema["examples"][0]


def get_parameters(method, path, location):
    """Return the schemas of the route's "path" or "query" parameters, by name."""
    parameters = OPERATIONS[method, path].get("parameters", [])
    return {item["name"]: item["schema"] for item in parameters if item["in"] == location}


def list_id_names(schemas_by_name):
    """Return the names of the fields or parameters that refer to another resource."""
    return [
        name
        for name, schema in schemas_by_name.items()
        if name != "id" and schema.get("anyOf", [schema])[0].get("format") == "uuid"
    ]


async def create_resources(dispatch, driver):
    """Return a real id for each parameter name. A route with a new name fails until it is here."""
    load = await dispatch.create_load(driver)
    ticket = await dispatch.approve_ticket(await driver.submit_ticket(loadId=load["id"]))
    return {
        "driver_id": driver.id,
        "load_id": load["id"],
        "ticket_id": ticket["id"],
        "corrects_ticket_id": ticket["id"],
        "key": ticket["photoKeys"][0],
        "message_id": (await dispatch.send_message(driver))["id"],
    }
