import type { Page } from "@meumocho/contracts";
import { fireEventAsync, renderAsync, screen } from "@testing-library/react-native";
import { View } from "react-native";

import { ApiError } from "@/api/ApiError";
import {
  ActionBar,
  Avatar,
  CountBadge,
  MonthCalendar,
  PagedList,
  Text,
  TextField,
} from "@/components/ui";
import { SheetContainer, SheetHost } from "@/components/ui/SheetHost";
import { usePagedQuery } from "@/hooks/api/usePagedQuery";

import { pressControl } from "../../support/app/interactions";
import { renderComponent } from "../../support/app/renderComponent";

it("limits the font scale of CountBadge to 1.3", async () => {
  await renderComponent(<CountBadge count={100} />);

  expect(await screen.findByText("99+")).toHaveProp("maxFontSizeMultiplier", 1.3);
});

it.each([
  { Parent: View, name: "View", expectedLimit: 2 },
  { Parent: ActionBar, name: "ActionBar", expectedLimit: 1.3 },
])(
  "limits the font scale of Text in $name to $expectedLimit",
  async ({ Parent, expectedLimit }) => {
    await renderComponent(
      <Parent>
        <Text>Total</Text>
      </Parent>,
    );

    expect(await screen.findByText("Total")).toHaveProp("maxFontSizeMultiplier", expectedLimit);
  },
);

describe("TextField", () => {
  it("counts an emoji as one character", async () => {
    await renderComponent(<TextField label="Review" value="Top 🦷" characterLimit={1000} />);

    expect(await screen.findByText("5/1000")).toBeOnTheScreen();
  });

  it("labels the button above an iOS number pad from the translations", async () => {
    await renderComponent(<TextField label="Phone" value="" onNext={() => {}} />);

    expect(await screen.findByLabelText("Phone")).toHaveProp(
      "inputAccessoryViewButtonLabel",
      "Next",
    );
  });
});

describe("SheetHost", () => {
  it.each([
    { sheet: <SheetContainer />, state: "an open sheet", expectedCount: 0 },
    { sheet: null, state: "no sheet", expectedCount: 1 },
  ])(
    "exposes $expectedCount screen(s) to TalkBack with $state",
    async ({ sheet, expectedCount }) => {
      await renderAsync(
        <SheetHost>
          <Text>Screen</Text>
          <View>{sheet}</View>
        </SheetHost>,
      );

      expect(screen.queryAllByText("Screen")).toHaveLength(expectedCount);
    },
  );
});

describe("MonthCalendar", () => {
  const onDayPress = jest.fn();

  beforeEach(() =>
    renderComponent(
      <MonthCalendar
        month="2027-03"
        minDate="2027-03-02"
        maxDate="2027-08-28"
        getDayAppearance={() => ({})}
        onMonthChange={() => {}}
        onDayPress={onDayPress}
      />,
    ),
  );

  it("reports a press on 2 March as 2027-03-02", async () => {
    await pressControl("Tuesday, March 2, 2027");

    expect(onDayPress).toHaveBeenCalledWith("2027-03-02");
  });

  it.each(["Monday, March 1, 2027", "Previous month"])(
    "disables %s, before minDate",
    async (name) => {
      expect(await screen.findByRole("button", { name })).toBeDisabled();
    },
  );
});

describe("PagedList", () => {
  const FIRST_PAGE = { items: [{ id: "first" }], nextCursor: "2" };
  const LAST_PAGE = { items: [{ id: "last" }], nextCursor: null };

  function List({ fetchPage }: { fetchPage: () => Promise<Page<{ id: string }>> }) {
    const query = usePagedQuery({ queryKey: ["items"], queryFn: fetchPage, gcTime: Infinity });
    return (
      <PagedList
        label="Items"
        query={query}
        items={query.data}
        renderItem={({ id }) => <Text>{id}</Text>}
        emptyState={<Text>No items</Text>}
      />
    );
  }

  async function scrollToEnd() {
    await screen.findByText("first");
    await fireEventAsync(screen.getByLabelText("Items"), "endReached");
  }

  it("shows the empty state for a page without items", async () => {
    await renderComponent(<List fetchPage={async () => ({ items: [], nextCursor: null })} />);

    expect(await screen.findByText("No items")).toBeOnTheScreen();
  });

  it("requests the next page with the first page's cursor", async () => {
    const fetchPage = jest.fn().mockResolvedValueOnce(FIRST_PAGE).mockResolvedValue(LAST_PAGE);
    await renderComponent(<List fetchPage={fetchPage} />);

    await scrollToEnd();

    await screen.findByText("last");
    expect(fetchPage).toHaveBeenLastCalledWith(expect.objectContaining({ pageParam: "2" }));
  });

  it("loads the next page without a scroll when the content is shorter than the window", async () => {
    const fetchPage = jest.fn().mockResolvedValueOnce(FIRST_PAGE).mockResolvedValue(LAST_PAGE);
    await renderComponent(<List fetchPage={fetchPage} />);
    await screen.findByText("first");

    await fireEventAsync(screen.getByLabelText("Items"), "contentSizeChange", 390, 200);

    expect(await screen.findByText("last")).toBeOnTheScreen();
  });

  it("continues past a page that adds no row", async () => {
    const fetchPage = jest
      .fn()
      .mockResolvedValueOnce(FIRST_PAGE)
      .mockResolvedValueOnce({ items: [], nextCursor: "3" })
      .mockResolvedValue(LAST_PAGE);
    await renderComponent(<List fetchPage={fetchPage} />);

    await scrollToEnd();

    expect(await screen.findByText("last")).toBeOnTheScreen();
  });

  it("retries a first page that timed out", async () => {
    const fetchPage = jest
      .fn()
      .mockRejectedValueOnce(new ApiError("timeout"))
      .mockResolvedValue(LAST_PAGE);
    await renderComponent(<List fetchPage={fetchPage} />);

    await pressControl("Retry");

    expect(await screen.findByText("last")).toBeOnTheScreen();
  });

  it("retries a second page that timed out, and keeps the first", async () => {
    const fetchPage = jest
      .fn()
      .mockResolvedValueOnce(FIRST_PAGE)
      .mockRejectedValueOnce(new ApiError("timeout"))
      .mockResolvedValue(LAST_PAGE);
    await renderComponent(<List fetchPage={fetchPage} />);
    await scrollToEnd();

    await pressControl("Retry");

    expect(await screen.findByText("last")).toBeOnTheScreen();
    expect(screen.getByText("first")).toBeOnTheScreen();
  });
});

it("shows no initials in the Avatar of a deleted account", async () => {
  await renderComponent(
    <>
      <Avatar fullName="Dra. Ana Souza" />
      <Avatar fullName={null} />
    </>,
  );

  expect(await screen.findAllByText(/^[A-Z]+$/, { includeHiddenElements: true })).toHaveLength(1);
});
