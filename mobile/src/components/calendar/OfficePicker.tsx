import { getOfficeName, type OwnOffice } from "@meumocho/contracts";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Icon, OptionRow, SearchField, Sheet, Text, Touchable } from "@/components/ui";
import {
  filterOffices,
  MAX_OFFICE_COUNT_WITHOUT_SEARCH,
  sortByName,
} from "@/helpers/calendar/officeChoice";
import { getOfficeState } from "@/helpers/editor/officeState";
import { useOfficeStateLabel } from "@/hooks/editor/useOfficeStateLabel";

/** A sheet mounts all of its rows at once. */
const COLLAPSED_ROW_COUNT = 20;

interface OfficePickerProps {
  offices: OwnOffice[];
  officeId: string | undefined;
  onChange(officeId: string | undefined): void;
  /** Adds a first option with this label, whose `officeId` is undefined. */
  allOfficesLabel?: string;
}

export function OfficePicker({ onChange, ...props }: OfficePickerProps): ReactNode {
  const { t } = useTranslation("calendar");
  const [isOpen, setIsOpen] = useState(false);
  const { offices, officeId, allOfficesLabel } = props;
  const selectedOffice = offices.find((office) => office.id === officeId);
  const valueText = selectedOffice ? getOfficeName(selectedOffice) : allOfficesLabel;
  const isSearchable = offices.length > MAX_OFFICE_COUNT_WITHOUT_SEARCH;

  function handleChange(newOfficeId: string | undefined): void {
    setIsOpen(false);
    onChange(newOfficeId);
  }

  return (
    <>
      <Touchable
        aria-label={t("picker.title")}
        aria-valuetext={valueText}
        onPress={() => setIsOpen(true)}
        className="flex-row items-center gap-2 rounded-card border border-divider bg-card px-3 py-2"
      >
        <Icon name="office" color="brand-text" />
        <Text variant="label" numberOfLines={2} className="flex-1 font-semibold">
          {valueText}
        </Text>
        <Icon name="chevronDown" size={18} color="muted" />
      </Touchable>
      <Sheet
        title={t("picker.title")}
        isOpen={isOpen}
        isFullHeight={isSearchable}
        onClose={() => setIsOpen(false)}
      >
        <OfficeOptions {...props} isSearchable={isSearchable} onChange={handleChange} />
      </Sheet>
    </>
  );
}

function OfficeOptions({
  offices,
  officeId,
  onChange,
  allOfficesLabel,
  isSearchable,
}: OfficePickerProps & { isSearchable: boolean }): ReactNode {
  const { t } = useTranslation("calendar");
  const getStateLabel = useOfficeStateLabel();
  const [searchText, setSearchText] = useState("");
  const [isExpanded, setIsExpanded] = useState(false);
  const matchingOffices = sortByName(filterOffices(offices, searchText));
  const visibleOffices = isExpanded
    ? matchingOffices
    : matchingOffices.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <>
      {isSearchable && (
        <SearchField label={t("picker.search")} value={searchText} onChangeText={setSearchText} />
      )}
      <View role="radiogroup">
        {allOfficesLabel !== undefined && (
          <OptionRow
            role="radio"
            label={allOfficesLabel}
            isChecked={officeId === undefined}
            onPress={() => onChange(undefined)}
          />
        )}
        {visibleOffices.map((office) => (
          <OptionRow
            key={office.id}
            role="radio"
            label={getOfficeName(office)}
            description={[getStateLabel(getOfficeState(office)), office.neighbourhood, office.city]
              .filter(Boolean)
              .join(" · ")}
            isChecked={office.id === officeId}
            onPress={() => onChange(office.id)}
          />
        ))}
        {matchingOffices.length === 0 && <Text color="muted">{t("picker.noMatch")}</Text>}
      </View>
      {visibleOffices.length < matchingOffices.length && (
        <Button
          label={t("picker.showAll", { officeCount: matchingOffices.length })}
          variant="ghost"
          size="compact"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
