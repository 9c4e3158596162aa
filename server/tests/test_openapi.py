import json

from haulslip import errors
from haulslip.main import build_api
from tests.support.servers import run_module

OPENAPI = build_api().openapi()
RESPONSES = [
    (status_code, response)
    for operations in OPENAPI["paths"].values()
    for operation in operations.values()
    for status_code, response in operation["responses"].items()
]


async def test_export_needs_no_settings():
    exit_code, output = await run_module("haulslip", "export-openapi")

    assert (exit_code, json.loads(output)) == (0, OPENAPI)


def test_every_error_response_has_the_error_schema():
    references = {
        response["content"]["application/json"]["schema"]["$ref"]
        for status_code, response in RESPONSES
        if int(status_code) >= 400
    }

    assert references == {"#/components/schemas/ErrorResponse"}


def test_every_error_code_of_a_route_is_declared():
    descriptions = " ".join(response["description"] for _, response in RESPONSES)
    codes = {error_class.code for error_class in errors.ApiError.__subclasses__()}

    undeclared_codes = {code for code in codes if f"`{code}`" not in descriptions}

    # The first comes only from the CLI, and the second belongs to no operation.
    assert undeclared_codes == {"company_code_exists", "method_not_allowed"}
