from decimal import Decimal

import pytest

from renokira.catalogue.csv_reader import CatalogueError
from renokira.catalogue.files import read_catalogue_files
from renokira.catalogue.loader import build_catalogue, load_catalogue

FILES = {
    "property_types.csv": (
        "id,name,group,size_factor,min_area_sqm,typical_area_sqm,max_area_sqm,is_extrapolated\n"
        "flat,Flat,hdb,0.9,80,90,100,no\n"
    ),
    "categories.csv": (
        "id,name,description,default_duration_days,predecessor_category_ids,milestone_name,"
        "is_expense_only\n"
        "flooring,Flooring,Floors,4,,,no\n"
        "doors,Doors,Doors,2,flooring,,no\n"
        "fees,Fees,Fees,0,,,yes\n"
    ),
    "sources.csv": "id,name,url\nguide,A guide,\n",
    "items.csv": (
        "id,category_id,name,unit,rate_budget,rate_standard,rate_premium,source_id,"
        "published_low,published_high\n"
        "vinyl,flooring,Vinyl,sqm,48.50,74,108,guide,,\n"
        "door,doors,Door,lot,300,450,1200,guide,,\n"
    ),
    "quantities.csv": "item_id,flat\nvinyl,60\ndoor,3\n",
    "presets.csv": "id,group,name,category_ids\nnew_home,hdb,New home,flooring doors\n",
}


@pytest.fixture
def directory(tmp_path):
    for name, content in FILES.items():
        (tmp_path / name).write_text(content, encoding="utf-8")
    return tmp_path


def replace_text(path, old, new):
    path.write_text(path.read_text(encoding="utf-8").replace(old, new), encoding="utf-8")


def read_benchmarks(directory):
    return build_catalogue(read_catalogue_files(directory)).benchmarks


def test_quantity_is_divided_by_the_typical_area(directory):
    vinyl, _ = read_benchmarks(directory)

    assert vinyl.qty_per_sqm == Decimal("0.666667")


def test_lot_count_multiplies_the_rates_and_appears_in_the_name(directory):
    _, door = read_benchmarks(directory)

    assert (door.item, door.rate_budget, door.rate_premium) == ("Door (3)", 900, 3600)


@pytest.mark.parametrize(
    "convert",
    [
        pytest.param(lambda text: "\ufeff" + text.replace("\n", "\r\n"), id="bom_and_crlf"),
        pytest.param(lambda text: text.replace(",", ";").replace(".", ","), id="semicolons"),
        pytest.param(lambda text: text.replace(",", "\t"), id="tabs"),
        pytest.param(lambda text: text.replace("\n", ",,\n,,,\n"), id="empty_rows_and_columns"),
        pytest.param(lambda text: text.replace(",", " , "), id="padded_cells"),
        pytest.param(lambda text: text.replace("1200", '"$1,200.00"'), id="currency_format"),
        pytest.param(lambda text: text.replace("rate_", "Rate_"), id="header_case"),
    ],
)
def test_spreadsheet_output_gives_the_same_benchmarks(directory, convert):
    expected = read_benchmarks(directory)

    (directory / "items.csv").write_bytes(convert(FILES["items.csv"]).encode())

    assert read_benchmarks(directory) == expected


@pytest.mark.parametrize(
    ("file_name", "old", "new", "expected"),
    [
        ("items.csv", "74", "cheap", "items.csv, row 2: rate_standard is 'cheap'"),
        ("items.csv", "48.50", '"48,50"', "items.csv, row 2: rate_budget is '48,50'"),
        ("items.csv", "74", "NaN", "items.csv, row 2: rate_standard is 'NaN'"),
        ("items.csv", "74", "", "items.csv, row 2: rate_standard is empty"),
        ("items.csv", "450", "300", "items.csv, row 3: expected rate_budget < rate_standard"),
        ("items.csv", "door,doors", "vinyl,doors", "items.csv, row 3: vinyl repeats row 2"),
        ("items.csv", "door,doors", "door,fees", "items.csv, row 3: fees is not a work category"),
        ("items.csv", "1200,guide", "1200,blog", "items.csv, row 3: blog is not an id in sources"),
        ("items.csv", "unit,", "units,", "items.csv, row 1: the header lacks the columns unit"),
        ("items.csv", "Door", '"Door', "items.csv, row 3: invalid CSV"),
        ("quantities.csv", "door,3", "door,2.5", "quantities.csv, row 3: flat is 2.5: a lot"),
        ("quantities.csv", "door,3", "door,3,4", "quantities.csv, row 3: the cell '4' has no"),
        ("quantities.csv", "flat", "house", "quantities.csv, row 2: house is not an id"),
        ("quantities.csv", "door,3\n", "", "items.csv, row 3: door is not an item_id"),
        ("presets.csv", "doors", "gates", "presets.csv, row 2: gates is not a work category"),
        ("categories.csv", "Floors,4", "Floors,0", "categories.csv, row 2: default_duration_days"),
        ("categories.csv", "4,,", "4,doors,", "categories.csv, row 2: .* flooring -> doors -> fl"),
        ("property_types.csv", ",90,", ",70,", "property_types.csv, row 2: expected min_area_sqm"),
    ],
)
def test_error_names_the_file_row_and_cause(directory, file_name, old, new, expected):
    replace_text(directory / file_name, old, new)

    with pytest.raises(CatalogueError, match=expected):
        read_catalogue_files(directory)


def test_duration_beyond_the_task_limit_is_refused(directory):
    replace_text(directory / "property_types.csv", "0.9", "2")
    replace_text(directory / "categories.csv", "Floors,4", "Floors,61")

    with pytest.raises(CatalogueError, match=r"row 2: .* limit of 120 days"):
        read_catalogue_files(directory)


def test_ambiguous_separator_in_a_semicolon_file_is_refused(directory):
    replace_text(directory / "items.csv", ",", ";")
    replace_text(directory / "items.csv", "1200", "1.200")

    with pytest.raises(CatalogueError, match=r"row 3: rate_premium is '1\.200': the separator"):
        read_catalogue_files(directory)


def test_legacy_encoding_is_refused(directory):
    (directory / "sources.csv").write_bytes("id,name,url\nguide,Décor,\n".encode("cp1252"))

    with pytest.raises(CatalogueError, match=r"sources\.csv, row 2: the text is not UTF-8"):
        read_catalogue_files(directory)


def test_missing_file_is_named(directory):
    (directory / "presets.csv").unlink()

    with pytest.raises(CatalogueError, match=r"presets\.csv: No such file"):
        read_catalogue_files(directory)


@pytest.mark.usefixtures("catalogue")
async def test_load_replaces_the_stored_catalogue(anonymous_client, database_url, directory):
    load_catalogue(database_url, directory)

    response = await anonymous_client.get("/catalogue")
    assert [row["id"] for row in response.json()["benchmarks"]] == ["flat.vinyl", "flat.door"]


@pytest.mark.usefixtures("catalogue")
async def test_invalid_file_changes_nothing(anonymous_client, database_url, directory):
    expected_etag = (await anonymous_client.get("/catalogue")).headers["ETag"]
    replace_text(directory / "presets.csv", "doors", "gates")

    with pytest.raises(CatalogueError):
        load_catalogue(database_url, directory)

    assert (await anonymous_client.get("/catalogue")).headers["ETag"] == expected_etag
