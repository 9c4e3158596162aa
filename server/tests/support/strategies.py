"""Hypothesis strategies for request values, derived from the OpenAPI schemas."""

import base64
import json
from datetime import UTC, timedelta, timezone
from itertools import chain

from hypothesis import strategies as st

from tests.support.routes import resolve_schema

BOUNDARY_TEXTS = [
    *("", " ", "\x00", "\ud800", "\r\n", "\x1c", "İ", "ß", "%", "\\", "{0}", "'", "..", "-0"),
    *("NaN", "null", "1e999", "9" * 30, "٣", "x" * 2001, "😀" * 30, "a@ü.example"),
    *("0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2027-02-30T00:00:00Z"),
]
BOUNDARY_NUMBERS = [0, -0.0, 0.0001, 0.00005, 999.9999, 999.99995, 2**31, 2**63, 1e308, 10**400]

# Unlike the default alphabet, this one has lone surrogates.
any_texts = st.sampled_from(BOUNDARY_TEXTS) | st.text(st.characters(), max_size=40)
any_json_values = st.recursive(
    st.none() | st.booleans() | st.sampled_from(BOUNDARY_NUMBERS) | st.floats() | any_texts,
    lambda values: st.lists(values, max_size=6) | st.dictionaries(any_texts, values, max_size=3),
    max_leaves=6,
)
# What an HTTP client can put in a header.
header_values = st.text(
    st.characters(min_codepoint=32, max_codepoint=255, exclude_characters="\x7f")
)
time_zones = st.integers(-1439, 1439).map(lambda minutes: timezone(timedelta(minutes=minutes)))


def encode_base64(content):
    return base64.urlsafe_b64encode(content).decode().rstrip("=")


def encode_token(header, claims, signature):
    parts = (json.dumps(header).encode(), json.dumps(claims).encode(), signature)
    return ".".join(map(encode_base64, parts))


# The sizes of a page cursor and of a sync cursor.
cursors = st.one_of(st.binary(min_size=size, max_size=size) for size in (24, 40)).map(encode_base64)
unsigned_tokens = st.builds(
    encode_token,
    st.fixed_dictionaries(
        {"alg": st.sampled_from(["HS256", "none"]) | any_json_values},
        optional=dict.fromkeys(("kid", "crit", "b64"), any_json_values),
    ),
    st.dictionaries(st.sampled_from(["sid", "exp"]), any_json_values),
    st.binary(max_size=32),
)


def _build_strings(schema, known_ids):
    match schema.get("format"):
        case "uuid":
            return st.sampled_from(known_ids) | st.uuids().map(str)
        case "date-time":
            timestamps = st.datetimes(timezones=st.just(UTC) | time_zones)
            return timestamps.map(lambda timestamp: timestamp.isoformat())
        case "email":
            return st.from_regex(r"[a-zé.+]{1,8}@[a-zé-]{1,8}\.com", fullmatch=True)
    if "pattern" in schema:
        return st.from_regex(schema["pattern"])
    max_length = schema.get("maxLength", 80)
    longest_texts = st.characters().map(lambda character: character * max_length)
    return st.text(min_size=schema.get("minLength", 0), max_size=max_length) | longest_texts


def build_conforming_values(schema, known_ids):
    """Return a strategy for values that `schema` describes. A uuid is often in `known_ids`."""
    schema = resolve_schema(schema)
    if "anyOf" in schema:
        return st.one_of(build_conforming_values(item, known_ids) for item in schema["anyOf"])
    if "enum" in schema:
        return st.sampled_from(schema["enum"])
    minimum = int(schema.get("minimum", schema.get("exclusiveMinimum", 0)))
    maximum = int(schema.get("maximum", schema.get("exclusiveMaximum", 2**31)))
    match schema["type"]:
        case "null":
            return st.none()
        case "boolean":
            return st.booleans()
        case "integer":
            return st.integers(minimum, maximum)
        case "number":
            return st.decimals(minimum, maximum, places=4).map(float)
        case "string":
            return _build_strings(schema, known_ids)
        case "array":
            return st.lists(build_conforming_values(schema["items"], known_ids), max_size=6)
        case "object":
            fields = _build_field_values(schema, known_ids)
            return st.fixed_dictionaries(fields)
    raise ValueError(f"No strategy for the schema {schema}")


def _build_field_values(schema, known_ids):
    properties = resolve_schema(schema)["properties"].items()
    return {name: build_conforming_values(item, known_ids) for name, item in properties}


def build_bodies(schema, valid_body, known_ids):
    """Return a strategy for `valid_body` with a few fields changed, so that many are valid."""
    fields = _build_field_values(schema, known_ids).items()
    conforming = st.one_of(st.tuples(st.just(name), values) for name, values in fields)
    arbitrary = st.tuples(st.sampled_from([name for name, _ in fields]), any_json_values)
    return st.builds(
        lambda *changes: valid_body | dict(chain(*changes)),
        st.lists(conforming, max_size=4),
        st.lists(arbitrary, max_size=1),
    )


@st.composite
def corrupt_bytes(draw, content, max_offset):
    """Overwrite, insert or remove a few bytes of `content` before `max_offset`."""
    corrupted = bytearray(content)
    edits = st.tuples(st.integers(0, max_offset), st.integers(0, 2), st.binary(max_size=2))
    for offset, removed_count, inserted in draw(st.lists(edits, min_size=1, max_size=3)):
        corrupted[offset : offset + removed_count] = inserted
    return bytes(corrupted)
