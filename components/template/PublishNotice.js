import OnlineOnlyBanner from "../account/OnlineOnlyBanner";
import Banner from "../ui/Banner";

/** Warns of what would affect publishing a draft that started from `baseVersion`. */
export default function PublishNotice({ latestTemplate, baseVersion }) {
  const { version, publishedByName } = latestTemplate;
  return (
    <>
      <OnlineOnlyBanner action="publish" />
      {version > baseVersion && (
        <Banner
          message={`${publishedByName} published version ${version} after you began. Your draft doesn't include those changes.`}
        />
      )}
    </>
  );
}
