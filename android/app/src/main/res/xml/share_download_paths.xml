<!-- Overrides the resource of react-native-share's FileProvider. The database is not reachable. -->
<paths>
    <files-path name="clips" path="clips/" />
    <files-path name="reports" path="reports/" />
</paths>
