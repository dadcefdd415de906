import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../styles/theme";
import { createRowSearch } from "../../utils/search";
import Button from "./Button";
import CardList from "./CardList";
import Icon from "./Icon";
import ListCard from "./ListCard";
import ListRow from "./ListRow";
import NoMatchState from "./NoMatchState";
import SearchBar from "./SearchBar";
import Sheet from "./Sheet";

const MIN_SEARCHABLE_OPTION_COUNT = 7;

const searchOptions = createRowSearch((option) => [option.label, option.description]);

function getOptionKey(option) {
  return String(option.value);
}

function OptionRow({ option, selectedValue, onSelect }) {
  const isSelected = option.value === selectedValue;

  return (
    <ListRow
      aria-selected={isSelected}
      icon={option.icon}
      tone={option.tone}
      title={option.label}
      subtitle={option.description}
      right={isSelected ? <Icon name="checkmark-circle" color="primary" /> : null}
      onPress={() => onSelect(option)}
    />
  );
}

function ShortList({ options, empty, ...rowProps }) {
  if (options.length === 0) {
    return empty;
  }
  return (
    <ListCard>
      {options.map((option) => (
        <OptionRow key={getOptionKey(option)} option={option} {...rowProps} />
      ))}
    </ListCard>
  );
}

function SearchableList({ options, empty, noun, query, onQueryChange, ...rowProps }) {
  const searchLabel = `Search ${noun}`;

  return (
    <>
      <View style={styles.search}>
        <SearchBar
          label={searchLabel}
          placeholder={searchLabel}
          value={query}
          onChange={onQueryChange}
        />
      </View>
      <CardList
        rows={searchOptions(options, query)}
        getRowKey={getOptionKey}
        renderRow={(option) => <OptionRow option={option} {...rowProps} />}
        empty={options.length === 0 ? empty : <NoMatchState noun={noun} />}
      />
    </>
  );
}

/**
 * Picks one of `options`, each `{ value, label, description, icon, tone }`, and closes.
 * `noun` is plural ("sites") and `empty` renders when there are no options at all.
 * With `createTitle`, a footer button calls `onCreate(query)`.
 * A few options fit a short sheet with no search bar, unless `isSearchable` is set.
 */
export default function SearchSheet({
  isVisible,
  title,
  noun,
  options,
  value,
  onSelect,
  onClose,
  empty,
  createTitle,
  onCreate,
  isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT,
}) {
  const [query, setQuery] = useState("");

  function handleClose() {
    setQuery("");
    onClose();
  }

  function handleSelect(option) {
    handleClose();
    return onSelect(option.value);
  }

  function handleCreate() {
    handleClose();
    onCreate(query.trim());
  }

  const listProps = { options, empty, selectedValue: value, onSelect: handleSelect };

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={handleClose}
      isScrollable={!isSearchable}
      footer={
        createTitle && (
          <Button
            title={createTitle}
            icon="add"
            variant={options.length === 0 ? "primary" : "secondary"}
            onPress={handleCreate}
          />
        )
      }
    >
      {isSearchable ? (
        <SearchableList {...listProps} noun={noun} query={query} onQueryChange={setQuery} />
      ) : (
        <ShortList {...listProps} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg },
});
